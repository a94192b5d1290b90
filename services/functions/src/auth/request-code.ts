import type { CallableRequest } from '@tendril/domain/callables';

import type { Dependencies } from '../dependencies';
import { logFailure } from '../lib/log-failure';
import { Refusal } from '../lib/refusal';
import { parseEmail } from './parse-email';
import { createStoredCode, generateCode } from './sign-in-code';
import { assertCanSendCode, refreshRecord } from './sign-in-limits';
import { buildSignInMail } from './sign-in-mail';
import { getSignInCounterRef, getSignInRecordRef, type StoredCode } from './sign-in-records';

/** Stores `code` if the limits allow it, and returns the code that it replaces. */
function reserveCode(
  { firestore, maxSignInCodesPerHour }: Dependencies,
  email: string,
  code: StoredCode,
): Promise<StoredCode | null> {
  const now = new Date(code.sentAtMs);
  const recordRef = getSignInRecordRef(firestore, email);
  const counterRef = getSignInCounterRef(firestore, now);
  return firestore.runTransaction(async (transaction) => {
    const record = refreshRecord(recordRef.id, (await transaction.get(recordRef)).data(), now);
    assertCanSendCode(record, now);
    // Read second, so that a refused address never locks the counter that all addresses share.
    const codeCount = (await transaction.get(counterRef)).data()?.codeCount ?? 0;
    if (codeCount >= maxSignInCodesPerHour) {
      throw new Refusal('tooManyCodes', 'The hourly total of codes is reached');
    }
    const { deleteAt, sendTimesMs } = record;
    transaction.set(counterRef, { id: counterRef.id, codeCount: codeCount + 1, deleteAt });
    transaction.set(recordRef, { ...record, code, sendTimesMs: [...sendTimesMs, code.sentAtMs] });
    return record.code;
  });
}

/** An undelivered code counts against no limit of the address, and the previous one works again. */
async function releaseCode(
  { firestore }: Dependencies,
  email: string,
  code: StoredCode,
  previousCode: StoredCode | null,
): Promise<void> {
  const recordRef = getSignInRecordRef(firestore, email);
  await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    if (record?.code?.hash !== code.hash) return;
    const sendTimesMs = record.sendTimesMs.filter((timeMs) => timeMs !== code.sentAtMs);
    transaction.set(recordRef, { ...record, code: previousCode, sendTimesMs });
  });
}

export async function requestCode(
  dependencies: Dependencies,
  request: CallableRequest<'requestCode'>,
): Promise<null> {
  const email = parseEmail(request.email);
  const code = generateCode();
  const storedCode = createStoredCode(code, dependencies.clock.getNow());
  const previousCode = await reserveCode(dependencies, email, storedCode);
  try {
    await dependencies.mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    logFailure('sendMail', error);
    await releaseCode(dependencies, email, storedCode, previousCode);
    throw new Refusal('mailUnavailable', 'The SMTP server did not accept the mail');
  }
  return null;
}
