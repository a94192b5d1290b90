import { randomUUID } from 'node:crypto';

import { SIGN_IN_CODE_RESEND_SECONDS } from '@tendril/domain/limits';

import { requestCode } from '../../../services/functions/src/auth/request-code';
import { verifyCode } from '../../../services/functions/src/auth/verify-code';
import { Refusal } from '../../../services/functions/src/lib/refusal';
import { createTestDependencies } from '../../support/integration';

export const RESEND_DELAY_MS = SIGN_IN_CODE_RESEND_SECONDS * 1000;

async function getOutcome(call: Promise<unknown>) {
  try {
    await call;
    return 'accepted';
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}

/** The sign-in calls for one address. Each resolves to `accepted` or to the reason for refusal. */
export function createSignInFlow(
  dependencies = createTestDependencies(),
  email = `${randomUUID()}@example.com`,
) {
  const { mailer } = dependencies;
  const submitCode = (code = mailer.getLatestCode()) =>
    getOutcome(verifyCode(dependencies, { email, code }));
  return {
    ...dependencies,
    email,
    sendCode: () => getOutcome(requestCode(dependencies, { email })),
    submitCode,
    submitWrongCode: () => submitCode(mailer.getLatestCode() === '000000' ? '111111' : '000000'),
  };
}

export async function repeatInSequence<T>(count: number, action: () => Promise<T>) {
  const results: T[] = [];
  while (results.length < count) results.push(await action());
  return results;
}

export async function repeatConcurrently(count: number, action: () => Promise<string>) {
  const outcomes = await Promise.all(Array.from({ length: count }, () => action()));
  return outcomes.sort();
}
