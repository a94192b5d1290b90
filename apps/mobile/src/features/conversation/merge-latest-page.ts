import type { Message } from '@tendril/domain/records';

export const MESSAGE_PAGE_SIZE = 50;

/**
 * Joins the listener's page with the messages loaded before it, both the newest first. A short page
 * is the whole conversation, and a page that does not reach `loadedMessages` would leave a gap.
 */
export function mergeLatestPage(latestPage: Message[], loadedMessages: Message[]): Message[] {
  if (latestPage.length < MESSAGE_PAGE_SIZE) return latestPage;
  const oldestId = latestPage.at(-1)?.id;
  const overlapIndex = loadedMessages.findIndex((message) => message.id === oldestId);
  if (overlapIndex === -1) return latestPage;
  return [...latestPage, ...loadedMessages.slice(overlapIndex + 1)];
}
