import { EXERCISES } from '@tendril/domain/exercises/catalog';
import { isWrittenExercise } from '@tendril/domain/exercises/exercise';
import {
  getCheckInConversationId,
  getSessionConversationId,
  INTRO_CONVERSATION_ID,
} from '@tendril/domain/ids';
import type { PlanDay } from '@tendril/domain/records';
import { useEffect } from 'react';

import { discardUnsentText } from '@/features/conversation/composer/use-composer';
import { moveAnswersToLibrary } from '@/features/exercises/use-answer-drafts';
import type { JournalRecords } from '@/features/journal/journal-items';
import { deleteDraft } from '@/lib/drafts';

import { getStepDraftKey } from './use-small-step-form';

function cleanUpSession({ id, exercise: { exerciseId } }: PlanDay): void {
  discardUnsentText(getSessionConversationId(id));
  deleteDraft(getStepDraftKey(id));
  const exercise = EXERCISES[exerciseId];
  if (isWrittenExercise(exercise)) moveAnswersToLibrary(exercise, id);
}

/**
 * Removes the drafts of conversations that ended, on this phone or another, since no screen shows
 * them any more. Call it once the first plan exists.
 */
export function useDraftCleanup({ plans, days }: JournalRecords): void {
  useEffect(() => {
    discardUnsentText(INTRO_CONVERSATION_ID);
    const [, ...earlierPlans] = plans;
    for (const { id } of earlierPlans) discardUnsentText(getCheckInConversationId(id));
    days.filter(({ state }) => state === 'completed').forEach(cleanUpSession);
  }, [plans, days]);
}
