import { EXERCISES } from '@tendril/domain/exercises/catalog';

import type { PromptMessage } from '../ai/ai-client';
import { formatPromptData } from '../ai/format-prompt-data';
import type { PlanInput } from './load-plan-input';
import type { OutlineDay, PlanOutline } from './plan-schemas';
import { PLAN_WRITING_RULES } from './plan-writing-rules';

const DAY_PROMPT = `${PLAN_WRITING_RULES}

Write the script of the one day given as "today", in Pip's voice. Stay on its topic: the other days, listed in "outline", cover theirs. They may have skipped days, so never say "yesterday".

- intention: 2 to 4 lower-case English words that complete "Today, let's …", such as "slow down".
- introduction: two sentences on what today is about and why it may help. No greeting and no question.
- prompts: three open questions, or two if they prefer short replies. Each asks one thing in under 20 words and can be answered in a sentence. Begin with something easy and concrete, then go a little deeper. Any of them can be skipped, so none depends on an earlier answer.
- instructions: one or two sentences that link today's topic to the given exercise and invite them to try it. The app gives the steps and timing, so leave those out.
- stepSuggestions: three different small actions, written as the person would note them ("Charge my phone in the kitchen"). Each has under 10 words, costs nothing and takes under ten minutes. Make the first small enough for a very bad day.

Answer with compact JSON only:
{"intention":"…","introduction":"…","prompts":["…","…"],"instructions":"…","stepSuggestions":["…","…","…"]}`;

export function buildDayPrompt(
  { answers, tone, replyLength }: PlanInput,
  outline: PlanOutline,
  day: OutlineDay,
): PromptMessage[] {
  const { title, summary } = EXERCISES[day.exercise];
  const dataBlocks = [
    formatPromptData('person', { answers, tone, replyLength }),
    formatPromptData(
      'outline',
      outline.days.map((outlineDay) => outlineDay.title),
    ),
    formatPromptData('today', { ...day, exercise: { title, summary } }),
  ];
  return [
    { role: 'system', content: DAY_PROMPT },
    { role: 'user', content: dataBlocks.join('\n') },
  ];
}
