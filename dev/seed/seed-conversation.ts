import { randomUUID } from 'node:crypto';

import { FREE_CONVERSATION_ID, INTRO_CONVERSATION_ID } from '@tendril/domain/ids';
import type { Conversation, IntroAnswers, Memory, Message } from '@tendril/domain/records';
import { subSeconds } from 'date-fns/subSeconds';

import { buildFreeConversation } from '../../services/functions/src/account/create-account';
import {
  getMessagesCollection,
  getUserCollection,
} from '../../services/functions/src/lib/user-refs';
import type { SeedScope } from './seed-scope';
import { writeRecords } from './write-records';

type RecordSeed<T, RequiredName extends keyof T> = Partial<T> & Pick<T, RequiredName>;

export async function seedConversation(
  scope: SeedScope,
  fields: RecordSeed<Conversation, 'id'>,
): Promise<void> {
  await writeRecords(getUserCollection(scope, 'conversations'), [
    { ...buildFreeConversation(scope.clock.getNow()), ...fields },
  ]);
}

/**
 * Takes messages oldest first; a string is a message's text. By default the roles alternate,
 * starting with the user, and the messages are a second apart and end just before the real time.
 */
export function seedMessages(
  scope: SeedScope,
  seeds: (string | RecordSeed<Message, 'text'>)[],
  conversationId: string = FREE_CONVERSATION_ID,
): Promise<Message[]> {
  const now = new Date();
  return writeRecords(
    getMessagesCollection(scope, conversationId),
    seeds.map((seed, index) => ({
      id: randomUUID(),
      role: index % 2 === 0 ? 'user' : 'assistant',
      inputMode: 'text',
      status: 'sent',
      crisisFlag: false,
      createdAt: subSeconds(now, seeds.length - index),
      ...(typeof seed === 'string' ? { text: seed } : seed),
    })),
  );
}

/** Takes memories oldest first; a string is a memory's fact. */
export function seedMemories(
  scope: SeedScope,
  seeds: (string | RecordSeed<Memory, 'fact'>)[],
): Promise<Memory[]> {
  return writeRecords(
    getUserCollection(scope, 'memories'),
    seeds.map((seed, index) => ({
      id: randomUUID(),
      sourceMessageId: randomUUID(),
      source: 'free',
      sourceDayNumber: null,
      isPinned: false,
      createdAt: subSeconds(scope.clock.getNow(), seeds.length - index),
      ...(typeof seed === 'string' ? { fact: seed } : seed),
    })),
  );
}

/** Writes a finished intro without its messages. With a check-in's id it writes that check-in. */
export async function seedIntro(
  scope: SeedScope,
  fields: Partial<IntroAnswers> = {},
): Promise<void> {
  const now = scope.clock.getNow();
  const { id = INTRO_CONVERSATION_ID } = fields;
  const kind = id === INTRO_CONVERSATION_ID ? 'intro' : 'checkIn';
  await seedConversation(scope, { id, kind, stage: 'done' });
  await writeRecords(getUserCollection(scope, 'introAnswers'), [
    {
      id,
      feelings: ['Overwhelmed'],
      stressors: ['Work'],
      goals: ['Sleep better'],
      freeText: '',
      startedAt: now,
      completedAt: now,
      ...fields,
    },
  ]);
}
