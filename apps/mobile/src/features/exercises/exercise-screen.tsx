import { findExercise } from '@tendril/domain/exercises/catalog';
import { isWrittenExercise } from '@tendril/domain/exercises/exercise';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { AppLockGate } from '@/features/app-lock/app-lock-gate';
import { navigateBack } from '@/lib/navigate-back';
import { useUid } from '@/lib/signed-in-user';

import { ExercisePlayer } from './exercise-player';

interface UnavailableExerciseProps {
  title: string;
  message: string;
  /** Another button. */
  children?: ReactNode;
}

function UnavailableExercise({ title, message, children }: UnavailableExerciseProps): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <StateView kind="empty" title={title} message={message}>
        <Button
          label="Breathe with Pip"
          icon="wind"
          onPress={() => router.setParams({ exerciseId: 'long-exhale' })}
        />
        {children}
      </StateView>
    </Screen>
  );
}

/** Reachable signed out and while the app is locked, so only written exercises are private. */
export function ExerciseScreen(): ReactElement {
  const { exerciseId } = useLocalSearchParams<{ exerciseId: string }>();
  const isSignedIn = useUid() !== null;
  const exercise = findExercise(exerciseId);

  if (!exercise) {
    return (
      <UnavailableExercise
        title="We couldn’t find that exercise"
        message="The link may be out of date. A few slow breaths are always here."
      />
    );
  }

  const player = (
    <ExercisePlayer
      key={exercise.id}
      exerciseId={exercise.id}
      dayId={null}
      onFinish={navigateBack}
      onClose={navigateBack}
    />
  );
  if (!isWrittenExercise(exercise)) return player;
  if (isSignedIn) return <AppLockGate>{player}</AppLockGate>;
  return (
    <UnavailableExercise
      title="Sign in to write"
      message="This exercise is saved to your journal, so it needs an account. Breathing doesn’t."
    >
      <Button label="Sign in" variant="tinted" onPress={navigateBack} />
    </UnavailableExercise>
  );
}
