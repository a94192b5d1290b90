import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';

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
      <ListRow {...rowProps} />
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
  options: { gap: SPACING.xs, paddingBottom: SPACING.lg },
  option: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
