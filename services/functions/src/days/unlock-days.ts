import type { Plan } from '@tendril/domain/records';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import type { Dependencies } from '../dependencies';
import { createConverter } from '../lib/converter';
import { logFailure } from '../lib/log-failure';
import { readPages } from '../lib/read-pages';
import { runTransaction } from '../lib/run-transaction';
import { splitIntoBatches } from '../lib/split-into-batches';
import { getProfileRef } from '../lib/user-refs';
import { applyAccessRules, getNextDayRef } from './access-state';

// A transaction locks three documents per plan for three round trips.
const PLANS_PER_TRANSACTION = 100;
// A whole time zone falls due at once, so the transactions of a page run in parallel.
const PAGE_SIZE = 1000;

async function unlockPlans(
  firestore: Firestore,
  planRefs: DocumentReference<Plan>[],
  now: Date,
): Promise<void> {
  await runTransaction(firestore, async (transaction) => {
    // Read again under lock: a plan can advance or be deleted after the query.
    const entries = (await transaction.getAll(...planRefs)).flatMap((snapshot) => {
      const plan = snapshot.data();
      const uid = snapshot.ref.parent.parent?.id;
      return plan && uid ? [{ plan, uid }] : [];
    });
    if (entries.length === 0) return;
    const [profiles, nextDays] = await Promise.all([
      transaction.getAll(...entries.map(({ uid }) => getProfileRef({ firestore, uid }))),
      transaction.getAll(...entries.map(({ uid, plan }) => getNextDayRef(firestore, uid, plan))),
    ]);
    for (const [index, { plan }] of entries.entries()) {
      const profile = profiles[index]?.data();
      const nextDay = nextDays[index]?.data();
      if (profile) applyAccessRules(transaction, firestore, { profile, plan, nextDay }, now);
    }
  });
}

/** Applies expiry and unlocking to each plan whose `nextUnlockAt` has passed, and to no other. */
export async function unlockDays({ firestore, clock }: Dependencies): Promise<void> {
  const now = clock.getNow();
  const duePlans = firestore
    .collectionGroup('plans')
    .withConverter(createConverter<Plan>())
    .where('nextUnlockAt', '<=', now)
    .orderBy('nextUnlockAt');
  for await (const page of readPages(duePlans, PAGE_SIZE)) {
    const planRefs = page.map((snapshot) => snapshot.ref);
    await Promise.all(
      splitIntoBatches(planRefs, PLANS_PER_TRANSACTION).map((batchRefs) =>
        // The plans of a failed transaction stay due, so the next run retries them.
        unlockPlans(firestore, batchRefs, now).catch((error: unknown) =>
          logFailure('unlockPlans', error),
        ),
      ),
    );
  }
}
