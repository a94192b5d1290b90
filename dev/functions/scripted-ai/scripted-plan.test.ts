import { buildDayPrompt } from '../../../services/functions/src/plan/day-prompt';
import type { PlanInput } from '../../../services/functions/src/plan/load-plan-input';
import { buildOutlinePrompt } from '../../../services/functions/src/plan/outline-prompt';
import {
  dayScriptSchema,
  planOutlineSchema,
} from '../../../services/functions/src/plan/plan-schemas';
import { DAY_TEMPLATES } from './day-catalog';
import { buildScriptedDay, buildScriptedOutline } from './scripted-plan';

function createInput(stressor: string, earlierDays: PlanInput['earlierDays'] = []): PlanInput {
  return {
    answers: { feelings: [], stressors: [stressor], goals: [], freeText: '' },
    tone: 'gentle',
    replyLength: 'short',
    earlierDays,
    helpfulExerciseIds: [],
    unhelpfulExerciseIds: [],
  };
}

function buildOutline(input: PlanInput) {
  return planOutlineSchema.parse(
    buildScriptedOutline({ task: 'planOutline', messages: buildOutlinePrompt(input) }),
  );
}

it.each([
  ['My BOSS keeps moving deadlines', 'Work'],
  ['I can’t afford rent 😩', 'Money'],
  ['Hard to say', 'Stress'],
])('opens the plan for "%s" with %s', (stressor, expectedTopic) => {
  expect(buildOutline(createInput(stressor)).days[0]?.topic).toBe(expectedTopic);
});

it('repeats no day in a second plan', () => {
  const firstDays = buildOutline(createInput('Hard to say')).days;

  const secondDays = buildOutline(createInput('Hard to say', firstDays)).days;

  expect(new Set([...firstDays, ...secondDays].map(({ title }) => title)).size).toBe(20);
});

it('has only days that the server accepts', () => {
  const input = createInput('Work');
  const outline = buildOutline(input);

  const invalidDays = DAY_TEMPLATES.filter((day) => {
    const messages = buildDayPrompt(input, outline, { ...day, day: 1 });
    return !dayScriptSchema.safeParse(buildScriptedDay({ task: 'planDay', messages })).success;
  });

  expect(invalidDays).toEqual([]);
});
