import type { PlanDay } from '../records';
import {
  createStep,
  getRemainingSteps,
  type Script,
  type ScriptPosition,
  type ScriptStep,
} from './script';

export type SessionContent = Pick<PlanDay, 'dayNumber' | 'introduction' | 'prompts' | 'exercise'>;

// Each one also reads well after a skipped exercise.
const REFLECTION_QUESTIONS = [
  'What are you noticing now?',
  'What would you like to remember from today?',
  'Looking back over today’s session, what stood out to you?',
  'What feels different now, if anything, from when we started?',
] as const;

const EXERCISE_ACKNOWLEDGEMENTS = {
  finished: 'Thank you for giving that a try.',
  skipped: 'That’s fine. It’s in Exercises whenever you want it.',
};

/** The script ends at `smallStep`, because `completeDay` is what moves a session to `done`. */
export function buildSessionScript(day: SessionContent): Script {
  const reflectionIndex = (day.dayNumber - 1) % REFLECTION_QUESTIONS.length;
  return {
    opening: day.introduction,
    steps: [
      ...day.prompts.map((prompt, promptIndex) => createStep('prompt', prompt, promptIndex)),
      createStep('exercise', day.exercise.instructions),
      createStep('reflection', REFLECTION_QUESTIONS[reflectionIndex] ?? REFLECTION_QUESTIONS[0]),
      createStep(
        'smallStep',
        'Let’s end with one small step. Pick one that feels doable, or write your own.',
      ),
    ],
  };
}

/** Returns the step that follows when the user leaves `position` without a message. */
export function getStepAfterLeaving(
  day: SessionContent,
  position: ScriptPosition,
  outcome: 'skipped' | 'finished',
): ScriptStep {
  const [, nextStep] = getRemainingSteps(buildSessionScript(day), position);
  if (!nextStep) throw new RangeError(`No step follows ${position.stage} ${position.promptIndex}`);
  if (position.stage !== 'exercise') return nextStep;
  return { ...nextStep, text: `${EXERCISE_ACKNOWLEDGEMENTS[outcome]} ${nextStep.text}` };
}
