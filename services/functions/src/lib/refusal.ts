import type { RefusalReason } from '@tendril/domain/callables';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  invalidRequest: 'invalid-argument',
  signedOut: 'unauthenticated',
  accountDeleted: 'unauthenticated',
  notFound: 'not-found',
  wrongState: 'failed-precondition',
  invalidEmail: 'invalid-argument',
  wrongCode: 'permission-denied',
  expiredCode: 'permission-denied',
  tooManyAttempts: 'resource-exhausted',
  resendTooSoon: 'resource-exhausted',
  tooManyCodes: 'resource-exhausted',
  mailUnavailable: 'unavailable',
  consentRequired: 'failed-precondition',
  subscriptionRequired: 'permission-denied',
  dayLocked: 'failed-precondition',
  messageQuotaExceeded: 'resource-exhausted',
  modelQuotaExceeded: 'resource-exhausted',
  rateLimited: 'resource-exhausted',
  replyInProgress: 'aborted',
  modelUnavailable: 'unavailable',
  invalidReceipt: 'permission-denied',
};

/** An expected failure of a callable. `message` names ids and limits, never the user's text. */
export class Refusal extends HttpsError {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(ERROR_CODES[reason], message, { reason });
    this.reason = reason;
  }
}
