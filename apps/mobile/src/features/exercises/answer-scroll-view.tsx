import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GUTTER, SIZES, SPACING } from '@/constants/theme';

/** The screen's footer sits between the keyboard and the caret. */
const CARET_OFFSET = SIZES.button + 2 * SPACING.xl;

/** Keeps the caret of the focused answer visible while the answer grows. */
export function AnswerScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
