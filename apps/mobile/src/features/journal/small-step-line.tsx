import type { SmallStep } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SPACING } from '@/constants/theme';

interface SmallStepLineProps {
  step: SmallStep;
  variant: 'body' | 'caption';
}

export function SmallStepLine({ step, variant }: SmallStepLineProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${step.done ? 'Small step, done' : 'Small step'}: ${step.text}`}
      style={styles.row}
    >
      <Icon name={step.done ? 'checkCircle' : 'leaf'} color={step.done ? 'success' : 'control'} />
      <AppText variant={variant} style={styles.text}>
        {step.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
