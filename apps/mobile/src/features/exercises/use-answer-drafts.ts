import type { WrittenExercise } from '@tendril/domain/exercises/exercise';
import { MAX_ANSWER_LENGTH } from '@tendril/domain/exercises/written-answers';
import { useShallow } from 'zustand/react/shallow';

import { deleteDraft, saveDraftText, selectDraftText, useDraftStore } from '@/lib/drafts';

interface AnswerDrafts {
  /** Indexed by step. */
  answers: string[];
  /** The steps whose answers are longer than `MAX_ANSWER_LENGTH`. */
  oversizedStepIndexes: number[];
  /** True when at least one answer is written and none is too long. */
  isValid: boolean;
  getDraftKey: (stepIndex: number) => string;
  deleteDrafts: () => void;
}

/** The props of a player in which the answers are written. */
export interface AnswerFormProps {
  exercise: WrittenExercise;
  drafts: AnswerDrafts;
  onSave: () => void;
  onClose: () => void;
}

function getAnswerKey(exercise: WrittenExercise, dayId: string | null, stepIndex: number): string {
  return `exercise:${dayId ?? 'library'}:${exercise.id}:${stepIndex}`;
}

/** Appends a session's unsaved answers to those of the same exercise in the library. */
export function moveAnswersToLibrary(exercise: WrittenExercise, dayId: string): void {
  exercise.steps.forEach((_, stepIndex) => {
    const drafts = useDraftStore.getState();
    const sessionKey = getAnswerKey(exercise, dayId, stepIndex);
    const libraryKey = getAnswerKey(exercise, null, stepIndex);
    const answer = selectDraftText(drafts, sessionKey);
    if (answer === '') return;
    saveDraftText(libraryKey, `${selectDraftText(drafts, libraryKey)}\n${answer}`.trim());
    deleteDraft(sessionKey);
  });
}

/** A session's answers are kept apart from those of the same exercise in the library. */
export function useAnswerDrafts(exercise: WrittenExercise, dayId: string | null): AnswerDrafts {
  const getDraftKey = (stepIndex: number): string => getAnswerKey(exercise, dayId, stepIndex);
  const draftKeys = exercise.steps.map((_, stepIndex) => getDraftKey(stepIndex));
  const answers = useDraftStore(
    useShallow((drafts) => draftKeys.map((key) => selectDraftText(drafts, key))),
  );
  const oversizedStepIndexes = answers.flatMap((answer, stepIndex) =>
    answer.length > MAX_ANSWER_LENGTH ? [stepIndex] : [],
  );

  return {
    answers,
    oversizedStepIndexes,
    isValid: answers.some((answer) => answer.trim() !== '') && oversizedStepIndexes.length === 0,
    getDraftKey,
    deleteDrafts: () => draftKeys.forEach(deleteDraft),
  };
}
