import { isWrittenExercise, type Exercise } from '@tendril/domain/exercises/exercise';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import type { PressHandler } from '@/components/touchable';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';
import { useUid } from '@/lib/signed-in-user';
import { useAnnouncement } from '@/lib/use-announcement';

import { FeedbackQuestion } from './feedback-question';
import { PlayerScreen } from './player-screen';

interface ExerciseCompletionProps {
  exercise: Exercise;
  onDone: PressHandler;
  /** The user's result, shown below the closing words. */
  children?: ReactNode;
}

export function ExerciseCompletion({
  exercise,
  onDone,
  children,
}: ExerciseCompletionProps): ReactElement {
  const isSignedIn = useUid() !== null;
  const isCompact = useIsCompactLayout();
  useAnnouncement(`Nicely done. ${exercise.closing}`);
  useEffect(() => playHaptic('success'), []);

  return (
    <PlayerScreen
      exercise={exercise}
      subtitle={isWrittenExercise(exercise) ? 'Saved to your journal' : 'Finished'}
      onClose={onDone}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <Card variant="ruled" style={styles.card}>
        <CompanionAvatar pose="happy" size={isCompact || children ? 'medium' : 'xlarge'} />
        <Heading align="center" highlight="done">
          Nicely done
        </Heading>
        <AppText color="textMuted" align="center">
          {exercise.closing}
        </AppText>
      </Card>
      {children}
      {isSignedIn && <FeedbackQuestion exerciseId={exercise.id} />}
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
