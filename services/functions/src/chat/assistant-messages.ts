import type { ScriptStep } from '@tendril/domain/conversation/script';
import type { Conversation, Message } from '@tendril/domain/records';
import { FieldValue, type Transaction, type WithFieldValue } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { getMessagesCollection } from '../lib/user-refs';

type StageFields = Pick<Conversation, 'stage' | 'promptIndex' | 'isAfterCrisis'> & {
  stageStartedAt: FieldValue;
};

export function buildAssistantMessage(
  id: string,
  text: string,
  createdAt: Date | FieldValue,
): WithFieldValue<Message> {
  return { id, role: 'assistant', text, inputMode: 'text', status: 'sent', createdAt };
}

/** Writes the message that opens `step`. The caller writes the result to the conversation. */
export function openStep(
  context: UserContext,
  transaction: Transaction,
  conversationId: string,
  { stage, promptIndex, text }: ScriptStep,
): StageFields {
  const messageId = `question-${stage}-${promptIndex}`;
  transaction.set(
    getMessagesCollection(context, conversationId).doc(messageId),
    buildAssistantMessage(messageId, text, FieldValue.serverTimestamp()),
  );
  return { stage, promptIndex, isAfterCrisis: false, stageStartedAt: FieldValue.serverTimestamp() };
}
