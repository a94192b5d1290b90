import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/constants/theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: isMotionReduced ? 'fade' : 'default',
  };
}
