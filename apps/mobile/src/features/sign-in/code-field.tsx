import { SIGN_IN_CODE_LENGTH } from '@tendril/domain/limits';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { AppTextInput } from '@/components/app-text-input';
import { FieldError } from '@/components/field-error';
import { FieldFrame } from '@/components/field-frame';
import { SIZES, SPACING } from '@/constants/theme';

const LABEL = `${SIGN_IN_CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeText: (text: string) => void;
}

/** One transparent input lies over the digit boxes, so paste and autofill work as usual. */
export function CodeField({ code, error, onChangeText }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? code.length : null;

  return (
    <View style={styles.field}>
      <AppText variant="labelSmall">{LABEL}</AppText>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <FieldFrame
              key={index}
              isFocused={index === activeIndex}
              isInvalid={error !== null}
              style={styles.box}
            >
              <AppText variant="digit">{code[index]}</AppText>
            </FieldFrame>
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

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.button + SPACING.sm,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
