import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OPACITY, SPACING } from '@/constants/theme';

import { Chip } from './chip';
import { ChipRow } from './chip-row';
import { ListRow, type ListRowProps } from './list-row';

interface ChoiceRowProps<Value> extends Pick<
  ListRowProps,
  'label' | 'description' | 'icon' | 'disabled'
> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => unknown;
}

/** A row of a `ListGroup` with one radio chip for each option. */
export function ChoiceRow<Value extends string>({
  options,
  value,
  disabled,
  onChange,
  ...rowProps
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <>
      <View aria-disabled={disabled} style={disabled && styles.disabled}>
        <ListRow {...rowProps} />
      </View>
      <ChipRow role="radiogroup" aria-label={rowProps.label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            style={styles.option}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: OPACITY.disabled },
  options: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  option: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
