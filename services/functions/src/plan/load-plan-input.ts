import type {
  ExerciseId,
  IntroAnswers,
  PlanDay,
  Profile,
  ReplyLength,
  Tone,
} from '@tendril/domain/records';

import { isAfterContextStart } from '../chat/prompt-context';
import type { UserContext } from '../dependencies';
import { getDaysCollection, getUserCollection } from '../lib/user-refs';
import type { PlanClaim } from './claim-plan';

/** Everything about the user that the plan prompts hold. The user's name is not part of it. */
export interface PlanInput {
  answers: Pick<IntroAnswers, 'feelings' | 'stressors' | 'goals' | 'freeText'> | null;
  tone: Tone;
  replyLength: ReplyLength;
  earlierDays: Pick<PlanDay, 'topic' | 'title'>[];
  helpfulExerciseIds: ExerciseId[];
  unhelpfulExerciseIds: ExerciseId[];
}

function selectAnswers(profile: Profile, answers: IntroAnswers): PlanInput['answers'] {
  if (!isAfterContextStart(profile, answers.startedAt)) return null;
  const { feelings, stressors, goals, freeText } = answers;
  return { feelings, stressors, goals, freeText };
}

export async function loadPlanInput(
  context: UserContext,
  { profile, answers, earlierPlanIds }: PlanClaim,
): Promise<PlanInput> {
  const [feedbackSnapshot, daySnapshots] = await Promise.all([
    getUserCollection(context, 'exerciseFeedback').get(),
    Promise.all(earlierPlanIds.map((planId) => getDaysCollection(context, planId).get())),
  ]);
  const feedback = feedbackSnapshot.docs.map((document) => document.data());
  const earlierDays = daySnapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
  return {
    answers: selectAnswers(profile, answers),
    tone: profile.tone,
    replyLength: profile.replyLength,
    earlierDays: earlierDays.map(({ topic, title }) => ({ topic, title })),
    helpfulExerciseIds: feedback.filter(({ didHelp }) => didHelp).map(({ id }) => id),
    unhelpfulExerciseIds: feedback.filter(({ didHelp }) => !didHelp).map(({ id }) => id),
  };
}
