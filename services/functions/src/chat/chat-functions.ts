import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { dayNumberSchema, documentIdSchema } from '../lib/field-schemas';
import { advanceSession } from './advance-session';
import { chatReply } from './chat-reply';
import { clearChat } from './clear-chat';
import { startConversation } from './start-conversation';
import { suggestFollowUps } from './suggest-follow-ups';

const startConversationSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.enum(['intro', 'checkIn']) }),
  z.strictObject({
    kind: z.literal('session'),
    planId: documentIdSchema,
    dayNumber: dayNumberSchema,
  }),
]);

const chatReplySchema = z.strictObject({
  conversationId: documentIdSchema,
  messageId: documentIdSchema,
});

const advanceSessionSchema = z.strictObject({
  conversationId: documentIdSchema,
  stage: z.enum(['prompt', 'exercise', 'reflection']),
  promptIndex: z.int().min(0),
  outcome: z.enum(['skipped', 'finished']),
});

const suggestFollowUpsSchema = z.strictObject({ replyId: documentIdSchema });

interface ChatFunctions {
  startConversation: Callable<'startConversation'>;
  chatReply: Callable<'chatReply'>;
  advanceSession: Callable<'advanceSession'>;
  suggestFollowUps: Callable<'suggestFollowUps'>;
  clearChat: Callable<'clearChat'>;
}

export function createChatFunctions(getDependencies: DependencyProvider): ChatFunctions {
  return {
    startConversation: defineCallable(
      getDependencies,
      'startConversation',
      startConversationSchema,
      startConversation,
    ),
    chatReply: defineCallable(getDependencies, 'chatReply', chatReplySchema, chatReply),
    advanceSession: defineCallable(
      getDependencies,
      'advanceSession',
      advanceSessionSchema,
      advanceSession,
    ),
    suggestFollowUps: defineCallable(
      getDependencies,
      'suggestFollowUps',
      suggestFollowUpsSchema,
      suggestFollowUps,
    ),
    clearChat: defineCallable(getDependencies, 'clearChat', z.strictObject({}), clearChat),
  };
}
