import type { WrittenExercise } from '@tendril/domain/exercises/exercise';
import { MAX_ANSWER_LENGTH } from '@tendril/domain/exercises/written-answers';
import { useShallow } from 'zustand/react/shallow';

import { deleteDraft, selectDraftText, useDraftStore } from '@/lib/drafts';

export interface AnswerDrafts {
  /** Indexed by step. */
  answers: string[];
  /** True when at least one answer is written and none is too long. */
  isValid: boolean;
  getDraftKey: (stepIndex: number) => string;
  deleteDrafts: () => void;
}

/** A session's answers are kept apart from those of the same exercise in the library. */
export function useAnswerDrafts(exercise: WrittenExercise, dayId: string | null): AnswerDrafts {
  const getDraftKey = (stepIndex: number): string =>
    `exercise:${dayId ?? 'library'}:${exercise.id}:${stepIndex}`;
  const draftKeys = exercise.steps.map((_, stepIndex) => getDraftKey(stepIndex));
  const answers = useDraftStore(
    useShallow((drafts) => draftKeys.map((key) => selectDraftText(drafts, key))),
  );

  return {
    answers,
    isValid:
      answers.some((answer) => answer.trim() !== '') &&
      answers.every((answer) => answer.length <= MAX_ANSWER_LENGTH),
    getDraftKey,
    deleteDrafts: () => draftKeys.forEach(deleteDraft),
  };
}
