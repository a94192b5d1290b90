import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

import { AppText } from './app-text';
import { SelectionMark } from './selection-mark';
import { Touchable } from './touchable';

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: CheckboxProps): ReactElement {
  function toggleChecked(): void {
    playHaptic('selection');
    onChange(!checked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={toggleChecked}
      style={styles.row}
    >
      <SelectionMark shape="square" checked={checked} />
      <AppText variant="bodyStrong" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
  },
  label: { flex: 1 },
});
