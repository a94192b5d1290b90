import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { TONES, type Tone } from '@tendril/domain/records';
import { z } from 'zod';

import type { TextRequest } from '../../../services/functions/src/ai/ai-client';
import type { DayScript, PlanOutline } from '../../../services/functions/src/plan/plan-schemas';
import { CLOSING_DAYS } from './closing-days';
import { getDayTemplate } from './day-catalog';
import type { DayTemplate } from './day-template';
import { GENERAL_DAYS } from './general-days';
import { readPromptData } from './read-prompt-data';
import { TOPIC_DAYS } from './topic-days';
import { findTopics } from './topics';

const PLAN_TITLES: Record<string, string> = {
  Work: 'Leaving work at work',
  Sleep: 'Learning to switch off',
  Anxiety: 'Toward a quieter mind',
  Money: 'Finding steadier ground',
  Family: 'Making room for you',
  Relationships: 'Hearing your own voice',
  Health: 'Going at your pace',
  Connection: 'Finding your way back',
  Study: 'Taking the pressure off',
  'Low mood': 'Letting some light in',
};

const EXERCISE_LEAD_INS: Record<Tone, string> = {
  gentle: 'Let’s pause the questions here. Shall we try something small that may help?',
  direct: 'Now something practical. It only takes a few minutes.',
  playful: 'Enough thinking for a moment. Want to try a tiny experiment with me?',
};

const personSchema = z.object({
  tone: z.enum(TONES),
  answers: z
    .object({
      stressors: z.array(z.string()),
      feelings: z.array(z.string()),
      goals: z.array(z.string()),
    })
    .nullable(),
  earlierDays: z.array(z.object({ title: z.string() })).default([]),
});

export function buildScriptedOutline(request: TextRequest): PlanOutline {
  const { answers, earlierDays } = readPromptData(request, 'person', personSchema);
  const topics = findTopics(
    Object.values(answers ?? {})
      .flat()
      .join(' '),
  );
  const earlierTitles = new Set(earlierDays.map(({ title }) => title));

  function selectDays(candidates: DayTemplate[], dayCount: number): DayTemplate[] {
    const newDays = candidates.filter(({ title }) => !earlierTitles.has(title));
    return [...new Set([...newDays, ...candidates])].slice(0, dayCount);
  }

  const daysByTopic = topics.map(({ name }) => TOPIC_DAYS.filter(({ topic }) => topic === name));
  const personalDays = [
    ...daysByTopic.flatMap((days) => days.slice(0, 1)),
    ...daysByTopic.flatMap((days) => days.slice(1)),
  ];
  const days = [
    ...selectDays([...personalDays, ...GENERAL_DAYS], PLAN_DAY_COUNT - 1),
    ...selectDays(CLOSING_DAYS, 1),
  ];
  const firstPlanTitle = PLAN_TITLES[topics[0]?.name ?? ''] ?? 'Feeling a little lighter';
  return {
    title: earlierDays.length > 0 ? 'Putting down deeper roots' : firstPlanTitle,
    days: days.map(({ topic, title, exercise }, index) => ({
      day: index + 1,
      topic,
      title,
      exercise,
    })),
  };
}

export function buildScriptedDay(request: TextRequest): DayScript {
  const { tone } = readPromptData(request, 'person', personSchema);
  const { title } = readPromptData(request, 'today', z.object({ title: z.string() }));
  const { intention, introduction, prompts, stepSuggestions } = getDayTemplate(title);
  return {
    intention,
    introduction,
    prompts,
    instructions: EXERCISE_LEAD_INS[tone],
    stepSuggestions,
  };
}
