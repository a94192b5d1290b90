import type { RefusalReason } from '@tendril/domain/callables';

import { getRefusalReason } from './callable';

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  invalidRequest: 'That didn’t look right. Check it and try again.',
  signedOut: 'You’ve been signed out. Please sign in again.',
  accountDeleted: 'This account has been deleted.',
  notFound: 'We couldn’t find that. It may have been deleted.',
  wrongState: 'That has already moved on, perhaps on another device.',
  invalidEmail: 'That doesn’t look like an email address.',
  wrongCode: 'That code doesn’t match. Try again.',
  expiredCode: 'That code has expired. Try again with a new one.',
  tooManyAttempts: 'Too many wrong codes. Try again later with a new one.',
  resendTooSoon: 'A code is already on its way. Give it a moment.',
  tooManyCodes: 'We’ve sent a lot of codes just now. Try again in an hour.',
  mailUnavailable: 'We couldn’t send the email. Try again in a moment.',
  consentRequired: 'Pip needs your OK to use AI. You can give it in Settings.',
  subscriptionRequired: 'This part needs a subscription.',
  dayLocked: 'That day isn’t ready yet.',
  messageQuotaExceeded: 'You’ve used today’s free messages.',
  modelQuotaExceeded: 'Pip has reached today’s limit and will be back tomorrow.',
  rateLimited: 'That was a lot at once. Try again in a minute.',
  replyInProgress: 'Pip is still answering.',
  modelUnavailable: 'Pip couldn’t answer just now. Please try again.',
  invalidReceipt: 'We couldn’t confirm that purchase.',
};

/** What to tell the user about a failed call or write. */
export function getFailureMessage(error: unknown): string {
  const reason = getRefusalReason(error);
  return reason
    ? REFUSAL_MESSAGES[reason]
    : 'That didn’t go through. Check your connection and try again.';
}
