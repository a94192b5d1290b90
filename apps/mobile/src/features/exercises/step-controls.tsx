import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DoubleTapGuard } from '@/components/double-tap-guard';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';

interface StepControlsProps {
  stepIndex: number;
  onStepChange: (stepIndex: number) => void;
  /** The buttons that move forward. They share the remaining width. */
  children: ReactNode;
}

export function StepControls({
  stepIndex,
  onStepChange,
  children,
}: StepControlsProps): ReactElement {
  return (
    <View style={styles.row}>
      {stepIndex > 0 && (
        <IconButton
          icon="back"
          label="Previous step"
          variant="tinted"
          onPress={() => onStepChange(stepIndex - 1)}
        />
      )}
      {Children.map(children, (child) => (
        <View style={styles.button}>{child}</View>
      ))}
      <DoubleTapGuard key={stepIndex} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
