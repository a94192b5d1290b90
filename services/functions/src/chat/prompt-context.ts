import type { Message, Profile } from '@tendril/domain/records';

import type { ContextRecords } from './context-records';

/** What a prompt may contain. */
export interface PromptContext {
  facts: string[];
  /** User messages and complete assistant messages. */
  history: Message[];
  /** Also holds partial replies, since a message can answer a question in one. */
  screeningHistory: Message[];
}

/** False for text from before the last deleted memory, which no prompt may contain. */
export function isAfterContextStart(
  { contextStartAt }: Pick<Profile, 'contextStartAt'>,
  writtenAt: Date,
): boolean {
  return contextStartAt === null || writtenAt > contextStartAt;
}

/** A Retry that gets through screening makes the message usable again. */
function isRefused({ wasRefusedByModel, crisisFlag }: Message): boolean {
  return wasRefusedByModel === true && crisisFlag === undefined;
}

function isUsableInPrompt({ role, status }: Message): boolean {
  return role === 'user' || (role === 'assistant' && status === 'sent');
}

/** The one filter between stored records and the prompts that quote a conversation. */
export function buildPromptContext(
  profile: Pick<Profile, 'contextStartAt'>,
  { facts, messages }: ContextRecords,
): PromptContext {
  const allowedMessages = messages.filter(
    (message) => isAfterContextStart(profile, message.createdAt) && !isRefused(message),
  );
  return {
    facts,
    history: allowedMessages.filter(isUsableInPrompt),
    screeningHistory: allowedMessages,
  };
}
