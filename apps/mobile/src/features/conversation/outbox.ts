import type { Message } from '@tendril/domain/records';
import { useShallow } from 'zustand/react/shallow';

import { deleteDraft, saveDraft, useDraftStore } from '@/lib/drafts';

// Firestore's write queue dies with the app, so a sent message is a draft until it is confirmed.

function getKeyPrefix(conversationId: string): string {
  return `outbox:${conversationId}/`;
}

function isMessage(draft: unknown): draft is Message {
  if (typeof draft !== 'object' || draft === null) return false;
  return 'text' in draft && 'createdAt' in draft && draft.createdAt instanceof Date;
}

export function addToOutbox(conversationId: string, message: Message): void {
  saveDraft(getKeyPrefix(conversationId) + message.id, message);
}

export function removeFromOutbox(conversationId: string, messageId: string): void {
  deleteDraft(getKeyPrefix(conversationId) + messageId);
}

function selectOutbox(drafts: Record<string, unknown>, conversationId: string): Message[] {
  return Object.entries(drafts)
    .filter(([key]) => key.startsWith(getKeyPrefix(conversationId)))
    .map(([, draft]) => draft)
    .filter(isMessage)
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
}

export function clearOutbox(conversationId: string): void {
  for (const { id } of selectOutbox(useDraftStore.getState(), conversationId)) {
    removeFromOutbox(conversationId, id);
  }
}

/** The conversation's unconfirmed messages, the oldest first. */
export function useOutbox(conversationId: string): Message[] {
  return useDraftStore(useShallow((drafts) => selectOutbox(drafts, conversationId)));
}
