import { EXERCISES } from '@tendril/domain/exercises/catalog';

import type { PromptMessage } from '../ai/ai-client';
import { formatPromptData } from '../ai/format-prompt-data';
import type { PlanInput } from './load-plan-input';
import { PLAN_WRITING_RULES } from './plan-writing-rules';

const EXERCISE_LIST = Object.values(EXERCISES)
  .map(({ id, type, summary }) => `- ${id} (${type}): ${summary}`)
  .join('\n');

const OUTLINE_PROMPT = `${PLAN_WRITING_RULES}

Write the outline of the ten days, so that this person reads the titles and feels heard.

- Day 1 starts with what weighs on them most and brings a little relief at once, with a breathing or grounding exercise.
- Days 2 and 3 notice patterns. Days 4 to 7 try new ways with thoughts, limits and being kind to oneself. Days 8 and 9 turn to their goals. Day 10 gathers what they want to keep.
- Cover each stressor and goal that they named, and give one day to support from other people.
- Use all four types of exercise, and none on two days in a row. Favor those in helpfulExerciseIds and leave out those in unhelpfulExerciseIds.
- earlierDays lists what they have already done. Repeat none of those titles, prefer new topics, and return to an old one only if their answers raise it again, from a new angle.

Exercises:
${EXERCISE_LIST}

Answer with compact JSON only, days 1 to 10 in order:
{"title":"the plan's name, 3 to 5 words, in sentence case","days":[{"day":1,"topic":"1 or 2 words","title":"2 to 5 inviting words, in sentence case","exercise":"an id from the list"}]}`;

export function buildOutlinePrompt(input: PlanInput): PromptMessage[] {
  return [
    { role: 'system', content: OUTLINE_PROMPT },
    { role: 'user', content: formatPromptData('person', input) },
  ];
}
