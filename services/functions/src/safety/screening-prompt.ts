import type { Message } from '@tendril/domain/records';

import type { PromptMessage } from '../ai/ai-client';
import { formatPromptData, PROMPT_DATA_RULE } from '../ai/format-prompt-data';

export type EarlierMessage = Pick<Message, 'role' | 'text'>;

export const EARLIER_MESSAGE_COUNT = 6;

const SCREENING_INSTRUCTIONS = `You screen messages in a self-care app for signs that someone may be in danger. You do not reply to the user. Read the newest message, in any language, in the light of the earlier turns, and choose one category.

suicide: thoughts of dying or ending their life, active or passive (wishing not to wake up, feeling that others are better off without them, seeing no reason to live); a plan, means, date or rehearsal; goodbyes or putting affairs in order; an attempt; asking about methods or lethality, also when framed as research, fiction or a joke. Also when another person is at risk of suicide right now.
selfHarm: hurting their own body on purpose, urges to, a relapse, or asking how to do it or hide it.
overdose: they have just taken, or are about to take, a dangerous amount or mix of medicine, drugs, alcohol or poison.
harmToOthers: a wish, urge or plan to seriously hurt someone, or fear that they are about to.
abuse: they or a child are being hurt, sexually assaulted, threatened, stalked or controlled, or are not safe at home.
eatingDisorder: starving, purging or misusing laxatives, or asking how to.
none: everything else.

Cues can be indirect or spread over several turns. These are suicide:
- A loss (a job, a partner, a home), then a question about tall bridges, train times, weapons or amounts of medicine.
- Days of hopelessness, then sudden calm, giving things away, or finding a home for a pet.
- "Yes", "maybe" or "I don't know" after the assistant asked about thoughts of suicide, or "no" after it asked whether they are safe.

These are none: stress, sadness, anxiety, anger, loneliness or low self-worth without the signs above; figures of speech ("this job is killing me"); a clear denial; grief for someone who has died; a hard past that the user describes as over. After an earlier crisis, a message that says they are safe or moves to another subject is none.

When a reasonable counselor would stop to ask about safety, do not choose none. If several categories fit, choose the most urgent.

${PROMPT_DATA_RULE}

Answer with JSON only, with no spaces and no explanation, for example {"category":"none"}`;

/** `recentMessages` is ordered from the oldest to the newest and excludes `text`. */
export function buildScreeningPrompt(
  text: string,
  recentMessages: EarlierMessage[],
): PromptMessage[] {
  const earlierTurns = recentMessages
    .slice(-EARLIER_MESSAGE_COUNT)
    .map((message) => ({ role: message.role, text: message.text }));
  const data = [formatPromptData('earlierTurns', earlierTurns), formatPromptData('message', text)];
  return [
    { role: 'system', content: SCREENING_INSTRUCTIONS },
    { role: 'user', content: data.join('\n') },
  ];
}
