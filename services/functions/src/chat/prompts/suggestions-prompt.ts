import { EXERCISES } from '@tendril/domain/exercises/catalog';
import type { Message } from '@tendril/domain/records';

import type { PromptMessage } from '../../ai/ai-client';
import { formatPromptData, PROMPT_DATA_RULE } from '../../ai/format-prompt-data';

export const MAX_FOLLOW_UP_COUNT = 3;

const EXERCISE_LIST = Object.values(EXERCISES)
  .map(({ id, summary }) => `${id}: ${summary}`)
  .join('\n');

const SUGGESTIONS_INSTRUCTIONS = `In a self-care app, a user is talking with Pip, an AI companion. Finding words is hard when you are overwhelmed, so the app offers a few messages that the user can send with one tap. Write them for Pip's last reply.

followUps: up to ${MAX_FOLLOW_UP_COUNT} things that this user might want to say next.
- Write in the user's voice and language, in the first person, in two to six plain words, with no emoji and no final period.
- If Pip asked a question, make one or two of them likely answers. Let each lead somewhere different: going deeper, asking for something practical, or easing off.
- Never put words in their mouth that they might regret: no new facts about their life, no self-criticism, no hopelessness, no diagnosis or medication, no praise for Pip.
- Give none if they are saying goodbye, or if Pip asked about their safety: that answer must be their own.

exerciseId: one id from the list below when that exercise would help with what they feel right now, or when they or Pip just brought it up. Otherwise null, which is the usual answer. Always null when they want only to be heard, have turned an exercise down, or are talking about abuse, danger or fresh grief.
${EXERCISE_LIST}

${PROMPT_DATA_RULE}

Answer with JSON only, for example {"followUps":["It’s mostly at night","What could I try?","I just need to vent"],"exerciseId":null}`;

/** `messages` is ordered from the oldest to the newest and ends with the reply. */
export function buildSuggestionsPrompt(messages: Message[]): PromptMessage[] {
  const turns = messages.map(({ role, text }) => ({ role, text }));
  return [
    { role: 'system', content: SUGGESTIONS_INSTRUCTIONS },
    { role: 'user', content: formatPromptData('messages', turns) },
  ];
}
