import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { AppTextInput, type AppTextInputProps } from './app-text-input';
import { CharacterCounter } from './character-counter';
import { FieldError } from './field-error';
import { FieldFrame } from './field-frame';
import { Icon, type IconName } from './icon';

const MULTILINE_MIN_HEIGHT = 112;

interface TextFieldProps extends Omit<AppTextInputProps, 'maxLength'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  value: string;
  error?: string | null;
  icon?: IconName;
  /** Shows a counter near and over this length. The text is never cut. */
  characterLimit?: number;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  icon,
  characterLimit,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value;
  const isInvalid = Boolean(error) || length > (characterLimit ?? Infinity);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="labelSmall">{label}</AppText>}
      <FieldFrame isFocused={isFocused} isInvalid={isInvalid} style={styles.frame}>
        {icon && <Icon name={icon} color="textMuted" />}
        <AppTextInput
          aria-label={label}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </FieldFrame>
      {error ? <FieldError message={error} /> : null}
      {characterLimit !== undefined && <CharacterCounter length={length} limit={characterLimit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  input: { flex: 1, minWidth: 0, minHeight: SIZES.touchTarget, paddingVertical: SPACING.md },
  multiline: { minHeight: MULTILINE_MIN_HEIGHT, textAlignVertical: 'top' },
});
