import type { PlanDay } from '@tendril/domain/records';
import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { ExercisePlayer } from '@/features/exercises/exercise-player';

import { DayGate } from './day-gate';
import { useSessionExercise } from './use-session-exercise';

function SessionExercise({ day }: { day: PlanDay }): ReactElement {
  const { finishExercise } = useSessionExercise(day.id);

  function returnToSession(): void {
    router.dismissTo(`/session/${day.dayNumber}`);
  }

  if (day.state === 'completed') return <Redirect href={`/session/${day.dayNumber}`} />;
  return (
    <ExercisePlayer
      exerciseId={day.exercise.exerciseId}
      dayId={day.id}
      onClose={returnToSession}
      onFinish={() => {
        returnToSession();
        return finishExercise();
      }}
    />
  );
}

export function SessionExerciseScreen(): ReactElement {
  return <DayGate>{(day) => <SessionExercise key={day.id} day={day} />}</DayGate>;
}
