import type { CallableRequest } from '@tendril/domain/callables';

import type { Dependencies } from '../dependencies';
import { logFailure } from '../lib/log-failure';
import { Refusal } from '../lib/refusal';
import { runTransaction } from '../lib/run-transaction';
import { claimHourlyQuota } from './claim-hourly-quota';
import { parseEmail } from './parse-email';
import { createStoredCode, generateCode } from './sign-in-code';
import { assertCanSendCode, refreshRecord } from './sign-in-limits';
import { buildSignInMail } from './sign-in-mail';
import { getSignInRecordRef, type StoredCode } from './sign-in-records';

/** Stores `code` if the address's limits allow it, and returns the code that it replaces. */
function reserveCode(
  { firestore }: Dependencies,
  email: string,
  code: StoredCode,
): Promise<StoredCode | null> {
  const now = new Date(code.sentAtMs);
  const recordRef = getSignInRecordRef(firestore, email);
  return runTransaction(firestore, async (transaction) => {
    const record = refreshRecord(recordRef.id, (await transaction.get(recordRef)).data(), now);
    assertCanSendCode(record, now);
    const sendTimesMs = [...record.sendTimesMs, code.sentAtMs];
    transaction.set(recordRef, { ...record, code, sendTimesMs });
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
  await runTransaction(firestore, async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    if (record?.code?.hash !== code.hash) return;
    const sendTimesMs = record.sendTimesMs.filter((timeMs) => timeMs !== code.sentAtMs);
    transaction.set(recordRef, { ...record, code: previousCode, sendTimesMs });
  });
}

async function sendCode({ mailer }: Dependencies, email: string, code: string): Promise<void> {
  try {
    await mailer.sendMail(buildSignInMail(email, code));
  } catch (error) {
    logFailure('sendMail', error);
    throw new Refusal('mailUnavailable', 'The SMTP server did not accept the mail');
  }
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
    await claimHourlyQuota(dependencies);
    await sendCode(dependencies, email, code);
  } catch (error) {
    await releaseCode(dependencies, email, storedCode, previousCode);
    throw error;
  }
  return null;
}
