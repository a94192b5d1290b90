import type { GroundingExercise, WrittenExercise } from '@tendril/domain/exercises/exercise';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { StepProgress } from '@/components/step-progress';
import { SPACING, useIsCompactLayout } from '@/constants/theme';

import { ExerciseCaution } from './exercise-caution';
import { PlayerScreen } from './player-screen';

interface StepScreenProps {
  exercise: GroundingExercise | WrittenExercise;
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  onClose: () => void;
  /** The button that moves forward. It fills the width beside "Previous step". */
  action: ReactElement;
  children: ReactNode;
}

/** One step of a self-paced exercise, between its progress bar and its caution. */
export function StepScreen({
  exercise,
  stepIndex,
  onStepChange,
  onClose,
  action,
  children,
}: StepScreenProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const stepCount = exercise.steps.length;

  return (
    <PlayerScreen
      // A compact step scrolls, and the next one must start at its top.
      key={isCompact ? stepIndex : undefined}
      exercise={exercise}
      subtitle={`Step ${stepIndex + 1} of ${stepCount}`}
      onClose={onClose}
      footer={
        <View style={styles.controls}>
          {stepIndex > 0 && (
            <IconButton
              icon="back"
              label="Previous step"
              variant="tinted"
              onPress={() => onStepChange(stepIndex - 1)}
            />
          )}
          <View style={styles.action}>{action}</View>
        </View>
      }
    >
      <StepProgress stepNumber={stepIndex + 1} stepCount={stepCount} />
      {children}
      <ExerciseCaution exercise={exercise} />
    </PlayerScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  action: { flex: 1 },
});
