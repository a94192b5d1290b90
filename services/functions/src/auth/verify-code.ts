import type { CallableRequest, CallableResponse } from '@tendril/domain/callables';
import { SIGN_IN_CODE_LENGTH } from '@tendril/domain/limits';
import { isValidCode, normalizeCode } from '@tendril/domain/sign-in';

import type { Dependencies } from '../dependencies';
import { Refusal } from '../lib/refusal';
import { runTransaction } from '../lib/run-transaction';
import { parseEmail } from './parse-email';
import { resolveVerifiedUid } from './resolve-verified-uid';
import { matchesStoredCode } from './sign-in-code';
import { hasAttemptsLeft, isCodeExpired, refreshRecord } from './sign-in-limits';
import { getSignInRecordRef } from './sign-in-records';

type AttemptOutcome = 'accepted' | 'wrongCode' | 'expiredCode' | 'tooManyAttempts';

/** Returns a failure instead of throwing it, which would roll back the count of wrong attempts. */
function consumeCode(
  { firestore, clock }: Dependencies,
  email: string,
  code: string,
): Promise<AttemptOutcome> {
  const recordRef = getSignInRecordRef(firestore, email);
  return runTransaction(firestore, async (transaction) => {
    const now = clock.getNow();
    const record = refreshRecord(recordRef.id, (await transaction.get(recordRef)).data(), now);
    if (!hasAttemptsLeft(record)) return 'tooManyAttempts';
    if (!record.code || isCodeExpired(record.code, now)) return 'expiredCode';
    if (matchesStoredCode(code, record.code)) {
      transaction.set(recordRef, { ...record, code: null });
      return 'accepted';
    }
    const updatedRecord = {
      ...record,
      code: { ...record.code, wrongAttemptCount: record.code.wrongAttemptCount + 1 },
      wrongAttemptTimesMs: [...record.wrongAttemptTimesMs, now.getTime()],
    };
    transaction.set(recordRef, updatedRecord);
    return hasAttemptsLeft(updatedRecord) ? 'wrongCode' : 'tooManyAttempts';
  });
}

export async function verifyCode(
  dependencies: Dependencies,
  request: CallableRequest<'verifyCode'>,
): Promise<CallableResponse<'verifyCode'>> {
  const email = parseEmail(request.email);
  if (!isValidCode(request.code)) {
    throw new Refusal('wrongCode', `code must have ${SIGN_IN_CODE_LENGTH} digits`);
  }
  const outcome = await consumeCode(dependencies, email, normalizeCode(request.code));
  if (outcome !== 'accepted') throw new Refusal(outcome, `code was refused: ${outcome}`);
  const uid = await resolveVerifiedUid(dependencies, email);
  return { customToken: await dependencies.auth.createCustomToken(uid) };
}
