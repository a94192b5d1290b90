import { EXERCISES } from '@tendril/domain/exercises/catalog';
import { isWrittenExercise } from '@tendril/domain/exercises/exercise';
import type { ExerciseId } from '@tendril/domain/records';
import { useState, type ReactElement } from 'react';

import type { PressHandler } from '@/components/touchable';

import { BreathingPlayer } from './breathing-player';
import { ExerciseCompletion } from './exercise-completion';
import { GroundingPlayer } from './grounding-player';
import { WrittenPlayer } from './written-player';

interface ExercisePlayerProps {
  exerciseId: ExerciseId;
  /** The day whose journal page gets the written answers. Null outside a session. */
  dayId: string | null;
  /** Called when the user leaves the page that follows the last step. */
  onFinish: PressHandler;
  /** Called when the user leaves before the end. */
  onClose: () => void;
}

/** A full screen, with its own header and safe areas. */
export function ExercisePlayer({
  exerciseId,
  dayId,
  onFinish,
  onClose,
}: ExercisePlayerProps): ReactElement {
  const [isComplete, setIsComplete] = useState(false);
  const exercise = EXERCISES[exerciseId];

  if (isWrittenExercise(exercise)) {
    return (
      <WrittenPlayer exercise={exercise} dayId={dayId} onFinish={onFinish} onClose={onClose} />
    );
  }
  if (isComplete) return <ExerciseCompletion exercise={exercise} onDone={onFinish} />;

  const completeExercise = (): void => setIsComplete(true);
  return exercise.type === 'breathing' ? (
    <BreathingPlayer exercise={exercise} onComplete={completeExercise} onClose={onClose} />
  ) : (
    <GroundingPlayer exercise={exercise} onComplete={completeExercise} onClose={onClose} />
  );
}
