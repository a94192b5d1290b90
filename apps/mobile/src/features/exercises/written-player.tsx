import type { WrittenExercise } from '@tendril/domain/exercises/exercise';
import { formatAnswers } from '@tendril/domain/exercises/written-answers';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { showToast } from '@/components/toast';
import type { PressHandler } from '@/components/touchable';
import { saveJournalEntry } from '@/features/journal/journal-data';

import { CrisisInterruption } from './crisis-interruption';
import { ExerciseCompletion } from './exercise-completion';
import { JournalingPlayer } from './journaling-player';
import { ReframePlayer } from './reframe-player';
import { ThoughtCard } from './thought-card';
import { useAnswerDrafts } from './use-answer-drafts';
import { useAnswerScreening } from './use-answer-screening';

interface WrittenPlayerProps {
  exercise: WrittenExercise;
  dayId: string | null;
  onFinish: PressHandler;
  onClose: () => void;
}

/** Keeps, screens and saves the answers of a journaling or reframe exercise. */
export function WrittenPlayer({
  exercise,
  dayId,
  onFinish,
  onClose,
}: WrittenPlayerProps): ReactElement {
  const drafts = useAnswerDrafts(exercise, dayId);
  const { crisisCategory, screenAnswers, dismissCrisis } = useAnswerScreening();
  // One id for each mount, so a double tap saves one entry.
  const [entryId] = useState(() => randomUUID());
  const [savedAnswers, setSavedAnswers] = useState<string[] | null>(null);
  const text = formatAnswers(exercise, drafts.answers);

  function saveAnswers(): void {
    saveJournalEntry({ id: entryId, text, exerciseId: exercise.id, dayId, createdAt: new Date() });
    setSavedAnswers(drafts.answers);
    drafts.deleteDrafts();
  }

  function submitAnswers(): void {
    saveAnswers();
    void screenAnswers(text);
  }

  function closePlayer(): void {
    if (text !== '') showToast('Your writing is kept for next time');
    onClose();
  }

  if (crisisCategory) {
    return (
      <CrisisInterruption category={crisisCategory} onClose={closePlayer}>
        {savedAnswers ? (
          <Button label="Done" variant="tinted" onPress={closePlayer} />
        ) : (
          <>
            <Button
              label="Save to journal"
              variant="tinted"
              disabled={!drafts.isValid}
              onPress={saveAnswers}
            />
            <Button label="Back to my writing" variant="plain" onPress={dismissCrisis} />
          </>
        )}
      </CrisisInterruption>
    );
  }

  if (savedAnswers) {
    const hasReframedThought = exercise.type === 'reframe' && savedAnswers.at(-1)?.trim() !== '';
    return (
      <ExerciseCompletion exercise={exercise} onDone={onFinish}>
        {hasReframedThought && (
          <>
            <ThoughtCard kind="original" text={savedAnswers[0]} />
            <ThoughtCard kind="reframed" text={savedAnswers.at(-1)} />
          </>
        )}
      </ExerciseCompletion>
    );
  }

  const playerProps = { exercise, drafts, onSave: submitAnswers, onClose: closePlayer };
  return exercise.type === 'reframe' ? (
    <ReframePlayer {...playerProps} onAdvance={() => void screenAnswers(text)} />
  ) : (
    <JournalingPlayer {...playerProps} />
  );
}
