import type { CallableRequest } from '@tendril/domain/callables';
import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { EXERCISE_IDS, type Message, type ReplySuggestions } from '@tendril/domain/records';
import { collapseWhitespace } from '@tendril/domain/text';
import { z } from 'zod';

import { generateObject } from '../ai/generate-object';
import type { UserContext } from '../dependencies';
import { runTransaction } from '../lib/run-transaction';
import { getMessagesCollection } from '../lib/user-refs';
import { isUsableModelText } from '../safety/is-usable-model-text';
import { claimSuggestionCall } from '../usage/claim-suggestion-call';
import { loadRecentMessages } from './context-records';
import { buildPromptContext } from './prompt-context';
import { buildSuggestionsPrompt, MAX_FOLLOW_UP_COUNT } from './prompts/suggestions-prompt';

const RECENT_MESSAGE_COUNT = 6;
const MAX_FOLLOW_UP_LENGTH = 60;

const suggestionsSchema = z.object({
  followUps: z.array(z.string()),
  exerciseId: z.enum(EXERCISE_IDS).nullable(),
});

/** True when `replyId` is the newest message, complete, and not close after a crisis. */
function needsSuggestions(recentMessages: Message[], replyId: string): boolean {
  const reply = recentMessages.at(-1);
  return (
    reply?.id === replyId &&
    reply.role === 'assistant' &&
    reply.status === 'sent' &&
    !recentMessages.some(({ crisisFlag }) => crisisFlag)
  );
}

function filterSuggestions(
  { followUps, exerciseId }: ReplySuggestions,
  history: Message[],
): ReplySuggestions {
  const distinctFollowUps = [...new Set(followUps.map(collapseWhitespace))];
  const wasJustOffered = history.some(({ suggestions }) => suggestions?.exerciseId === exerciseId);
  return {
    followUps: distinctFollowUps
      .filter((text) => isUsableModelText(text, MAX_FOLLOW_UP_LENGTH))
      .slice(0, MAX_FOLLOW_UP_COUNT),
    exerciseId: wasJustOffered ? null : exerciseId,
  };
}

export async function suggestFollowUps(
  context: UserContext,
  { replyId }: CallableRequest<'suggestFollowUps'>,
): Promise<null> {
  const messages = await loadRecentMessages(context, FREE_CONVERSATION_ID, RECENT_MESSAGE_COUNT);
  if (!needsSuggestions(messages, replyId)) return null;

  const replyRef = getMessagesCollection(context, FREE_CONVERSATION_ID).doc(replyId);
  const profile = await claimSuggestionCall(context, replyRef);
  if (!profile) return null;
  const { history } = buildPromptContext(profile, { facts: [], messages });
  if (history.length === 0) return null;
  const answer = await generateObject(context.aiClient, suggestionsSchema, {
    task: 'suggestions',
    messages: buildSuggestionsPrompt(history),
  });

  await runTransaction(context.firestore, async (transaction) => {
    // The chat can have been cleared meanwhile.
    if (!(await transaction.get(replyRef)).exists) return;
    transaction.update(replyRef, { suggestions: filterSuggestions(answer, history) });
  });
  return null;
}
