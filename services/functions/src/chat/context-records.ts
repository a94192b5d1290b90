import {
  CONTEXT_MEMORY_COUNT,
  CONTEXT_MESSAGE_COUNT,
  MAX_PINNED_MEMORIES,
} from '@tendril/domain/limits';
import type { Message } from '@tendril/domain/records';

import type { UserContext } from '../dependencies';
import { getMessagesCollection, getUserCollection } from '../lib/user-refs';

/** Stored records before filtering. Both lists are ordered from the oldest to the newest. */
export interface ContextRecords {
  facts: string[];
  messages: Message[];
}

/** Returns the facts of the pinned and the newest memories. */
async function loadFacts(context: UserContext): Promise<string[]> {
  const memories = getUserCollection(context, 'memories');
  const [pinned, newest] = await Promise.all([
    memories.where('isPinned', '==', true).limit(MAX_PINNED_MEMORIES).get(),
    memories.orderBy('createdAt', 'desc').limit(CONTEXT_MEMORY_COUNT).get(),
  ]);
  const facts = [...pinned.docs, ...newest.docs]
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime())
    .map(({ fact }) => fact);
  return [...new Set(facts)];
}

export async function loadRecentMessages(
  context: UserContext,
  conversationId: string,
  messageCount: number,
): Promise<Message[]> {
  const messages = getMessagesCollection(context, conversationId);
  const newest = await messages.orderBy('createdAt', 'desc').limit(messageCount).get();
  return newest.docs.map((snapshot) => snapshot.data()).reverse();
}

/** Runs bounded queries in parallel. It needs no profile, so it can run beside a claim. */
export async function loadContextRecords(
  context: UserContext,
  conversationId: string,
  messageCount = CONTEXT_MESSAGE_COUNT,
): Promise<ContextRecords> {
  const [facts, messages] = await Promise.all([
    loadFacts(context),
    loadRecentMessages(context, conversationId, messageCount),
  ]);
  return { facts, messages };
}
