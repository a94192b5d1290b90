import { truncateText } from '@tendril/domain/text';

// About 6,000 tokens. Only a history of unusually long messages reaches it.
const MAX_HISTORY_LENGTH = 24_000;

/** When the texts together exceed `MAX_HISTORY_LENGTH`, cuts each to an equal share of it. */
export function limitHistoryLength<T extends { text: string }>(messages: T[]): T[] {
  const totalLength = messages.reduce((sum, { text }) => sum + text.length, 0);
  if (totalLength <= MAX_HISTORY_LENGTH) return messages;
  const maxTextLength = Math.floor(MAX_HISTORY_LENGTH / messages.length);
  return messages.map((message) => ({
    ...message,
    text: truncateText(message.text, maxTextLength),
  }));
}
