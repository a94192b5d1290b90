import { EXERCISES } from '@tendril/domain/exercises/catalog';
import type { ExerciseId } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { ExerciseIllustration } from './exercise-illustration';
import { describeExercise } from './exercise-labels';
import { openExercise } from './open-exercise';

interface ExerciseRowProps {
  exerciseId: ExerciseId;
  /** A tinted card without the summary, for a conversation. */
  isSuggestion?: boolean;
}

export function ExerciseRow({ exerciseId, isSuggestion = false }: ExerciseRowProps): ReactElement {
  const exercise = EXERCISES[exerciseId];
  const description = describeExercise(exercise);
  const isLargeText = useIsLargeTextLayout();

  return (
    <Card
      variant={isSuggestion ? 'tinted' : 'plain'}
      direction="row"
      aria-label={`${exercise.title}, ${description}`}
      accessibilityHint={exercise.summary}
      onPress={() => openExercise(exerciseId)}
      style={!isLargeText && styles.card}
    >
      {!isLargeText && <ExerciseIllustration exerciseId={exerciseId} />}
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{exercise.title}</AppText>
        {!isSuggestion && <AppText variant="caption">{exercise.summary}</AppText>}
        <AppText variant="captionStrong" color="primary">
          {description}
        </AppText>
      </View>
      <Icon name="chevronRight" color="textMuted" size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  labels: { flex: 1, gap: SPACING.xxs },
});
