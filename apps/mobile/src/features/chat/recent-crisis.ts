import type { Message } from '@tendril/domain/records';

/** A crisis turn and the two turns after it. */
const LOOKBACK_MESSAGE_COUNT = 6;

/** `messages` has the newest first. */
export function hasRecentCrisis(messages: Message[]): boolean {
  return messages.slice(0, LOOKBACK_MESSAGE_COUNT).some((message) => message.crisisFlag);
}
