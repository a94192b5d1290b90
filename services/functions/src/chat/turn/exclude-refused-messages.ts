import type { Message } from '@tendril/domain/records';

import { AiError } from '../../ai/ai-client';
import { selectEarlierMessages, type Turn } from './turn';

export function isModelRefusal(error: unknown): boolean {
  return error instanceof AiError && error.code === 'refused';
}

/**
 * Keeps the unscreened messages of a refused request out of later prompts, where a provider's
 * content filter would refuse them again and block the conversation.
 */
export async function excludeRefusedMessages(turn: Turn, messages: Message[]): Promise<void> {
  const unscreenedMessages = selectEarlierMessages(turn, messages).filter(
    ({ role, crisisFlag }) => role === 'user' && crisisFlag === undefined,
  );
  const messagesRef = turn.refs.message.parent;
  // An update fails for a message that was deleted meanwhile.
  await Promise.allSettled(
    [...unscreenedMessages, turn.message].map(({ id }) =>
      messagesRef.doc(id).update({ wasRefusedByModel: true }),
    ),
  );
}
