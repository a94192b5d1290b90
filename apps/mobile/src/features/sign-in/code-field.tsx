import { SIGN_IN_CODE_LENGTH } from '@tendril/domain/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { AppTextInput } from '@/components/app-text-input';
import { FieldError } from '@/components/field-error';
import {
  BORDER_WIDTHS,
  createThemedStyles,
  getOffsetShadow,
  RADII,
  SIZES,
  SPACING,
} from '@/constants/theme';

const LABEL = `${SIGN_IN_CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** One transparent input lies over the digit boxes, so paste and autofill work as usual. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : null;

  return (
    <View style={styles.field}>
      <AppText variant="labelSmall">{LABEL}</AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                error !== null && styles.invalidBox,
              ]}
            >
              <AppText variant="digit">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={LABEL}
          value={code}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.button + SPACING.sm,
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.control,
    backgroundColor: colors.surface,
  },
  activeBox: { borderColor: colors.primary, boxShadow: getOffsetShadow(colors.highlight) },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
