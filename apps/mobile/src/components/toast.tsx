import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createThemedStyles, GUTTER, RADII, SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';

const TOAST_DURATION_MS = 4000;
// Below the header, a toast covers neither "Get help" nor the composer, and no keyboard hides it.
const HEADER_OFFSET = SIZES.touchTarget + SPACING.xl;

const useToast = create<{ toast: { message: string } | null }>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToast.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function useToastPosition(): ViewStyle {
  const insets = useSafeAreaInsets();
  return { position: 'absolute', top: insets.top + HEADER_OFFSET, start: GUTTER, end: GUTTER };
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const position = useToastPosition();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => useToast.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FadeIn.reduceMotion(ReduceMotion.Never)}
      exiting={FadeOut.reduceMotion(ReduceMotion.Never)}
      style={[styles.toast, position]}
    >
      <AppText role="status" variant="labelSmall" color="background" align="center">
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
