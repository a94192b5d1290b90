import { getReplyId } from '@tendril/domain/ids';
import type {
  Conversation,
  CrisisCategory,
  Message,
  PlanDay,
  Profile,
} from '@tendril/domain/records';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import {
  FieldValue,
  type DocumentReference,
  type Precondition,
  type Transaction,
  type WithFieldValue,
} from 'firebase-admin/firestore';

import type { UserContext } from '../../dependencies';
import { getMessagesCollection, getProfileRef, getUserCollection } from '../../lib/user-refs';
import { buildAssistantMessage } from '../assistant-messages';
import type { TurnDecision } from './decide-turn';

interface TurnRefs {
  profile: DocumentReference<Profile>;
  conversation: DocumentReference<Conversation>;
  message: DocumentReference<Message>;
  reply: DocumentReference<Message>;
}

/** One attempt to answer a user message, with the records as they were at its claim. */
export interface Turn {
  attemptId: string;
  refs: TurnRefs;
  profile: Profile;
  conversation: Conversation;
  /** Set for a session. */
  day: PlanDay | null;
  message: Message;
  decision: TurnDecision;
}

interface CurrentRecords extends Pick<Turn, 'conversation' | 'message'> {
  conversationPrecondition: Precondition;
}

export type TurnOutcome =
  { crisisCategory: CrisisCategory } | { crisisCategory: null; replyText: string };

/** The update that removes the lease from a user message. */
export const RELEASED_LEASE = {
  attemptId: FieldValue.delete(),
  leaseExpiresAt: FieldValue.delete(),
};

export function getTurnRefs(
  context: UserContext,
  conversationId: string,
  messageId: string,
): TurnRefs {
  const messages = getMessagesCollection(context, conversationId);
  return {
    profile: getProfileRef(context),
    conversation: getUserCollection(context, 'conversations').doc(conversationId),
    message: messages.doc(messageId),
    reply: messages.doc(getReplyId(messageId)),
  };
}

export function buildReply({ refs, message }: Turn, text: string): WithFieldValue<Message> {
  return buildAssistantMessage(refs.reply.id, text, addMilliseconds(message.createdAt, 1));
}

/** A message of the same millisecond counts as earlier, so that neither turn misses the other. */
export function selectEarlierMessages({ message }: Turn, messages: Message[]): Message[] {
  return messages.filter(
    ({ id, createdAt }) => id !== message.id && createdAt <= message.createdAt,
  );
}

/** True for a message that `clearChat` has deleted or is about to delete. */
export function isMessageCleared({ clearedAt }: Conversation, { createdAt }: Message): boolean {
  return clearedAt !== undefined && createdAt <= clearedAt;
}

/**
 * Reads the turn's conversation and message again. Returns null once either is deleted. Turns share
 * the conversation, so it is not locked: a write to it needs `conversationPrecondition`.
 */
export async function readCurrentRecords(
  transaction: Transaction,
  { refs }: Turn,
): Promise<CurrentRecords | null> {
  const [conversationSnapshot, messageSnapshot] = await Promise.all([
    refs.conversation.get(),
    transaction.get(refs.message),
  ]);
  const conversation = conversationSnapshot.data();
  const message = messageSnapshot.data();
  if (!conversation || !message || isMessageCleared(conversation, message)) return null;
  const conversationPrecondition = { lastUpdateTime: conversationSnapshot.updateTime };
  return { conversation, message, conversationPrecondition };
}
