import { addDays } from 'date-fns/addDays';
import { FieldValue } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { createConverter } from '../lib/converter';
import { Refusal } from '../lib/refusal';

interface SignInCounter {
  /** The UTC hour, `yyyy-MM-ddTHH`. */
  id: string;
  codeCount: number;
  /** The field of the TTL policy. */
  deleteAt: Date;
}

/**
 * Counts one code toward the quota that all addresses share. A transaction would make concurrent
 * sign-ins contend for the counter. Incrementing before reading never exceeds the quota, though a
 * burst that crosses it can be refused early.
 */
export async function claimHourlyQuota(dependencies: Dependencies): Promise<void> {
  const { firestore, clock, maxSignInCodesPerHour } = dependencies;
  const now = clock.getNow();
  const counterRef = firestore
    .collection('signInCounters')
    .withConverter(createConverter<SignInCounter>())
    .doc(now.toISOString().slice(0, 'yyyy-MM-ddTHH'.length));
  await counterRef.set(
    { codeCount: FieldValue.increment(1), deleteAt: addDays(now, 1) },
    { merge: true },
  );
  const counter = (await counterRef.get()).data();
  if (counter && counter.codeCount > maxSignInCodesPerHour) {
    throw new Refusal('tooManyCodes', 'The hourly quota of codes is exhausted');
  }
}
