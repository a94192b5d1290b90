import { EXERCISES } from '@tendril/domain/exercises/catalog';
import type { PlanDay } from '@tendril/domain/records';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Heading } from '@/components/heading';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { describeExercise } from '@/features/exercises/exercise-labels';
import { useIsOnline } from '@/lib/connectivity';

import { useSessionExercise } from './use-session-exercise';

interface ExerciseCardProps {
  day: PlanDay;
  onSkip: () => Promise<void>;
}

export function ExerciseCard({ day, onSkip }: ExerciseCardProps): ReactElement {
  const exercise = EXERCISES[day.exercise.exerciseId];
  const { isFinished, finishExercise } = useSessionExercise(day.id);
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();

  function openPlayer(): void {
    router.navigate(`/session/${day.dayNumber}/exercise`);
  }

  return (
    <Card variant="ruled">
      <View style={styles.summary}>
        {!isCompact && <CompanionAvatar size="large" pose={isFinished ? 'happy' : 'breathing'} />}
        <Heading variant="title" align="center">
          {exercise.title}
        </Heading>
        <AppText variant="caption" align="center">
          {isFinished ? 'Done' : describeExercise(exercise)}
        </AppText>
      </View>
      {isFinished ? (
        <Button label="Continue" disabled={!isOnline} onPress={finishExercise} />
      ) : (
        <View style={styles.actions}>
          <Button
            label="Not today"
            variant="surface"
            disabled={!isOnline}
            style={styles.action}
            onPress={onSkip}
          />
          <Button label="Begin" icon="play" style={styles.action} onPress={openPlayer} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.xs, marginBottom: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
