import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING, useColors } from '@/constants/theme';

interface StepProgressProps {
  /** Counts from 1. This segment and those before it are filled. */
  stepNumber: number;
  stepCount: number;
}

export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepNumber} of ${stepCount}`}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={stepNumber}
      style={styles.row}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <Bar
          key={index}
          progress={index < stepNumber ? 1 : 0}
          animated={!isMotionReduced}
          width={null}
          borderWidth={0}
          color={colors.primary}
          unfilledColor={colors.ruledLine}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1 },
});
