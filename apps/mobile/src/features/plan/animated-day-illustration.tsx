import { useEffect, type ReactElement } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { DayIllustration } from '@/components/day-illustration';
import { DURATIONS_MS, useIsCompactLayout } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

// The animation waits for the screen transition to end.
const START_DELAY_MS = 350;
const COMPACT_SIZE = 128;

/** Enters with a spring. Reduce Motion skips the spring and keeps the fade. */
export function AnimatedDayIllustration({ dayNumber }: { dayNumber: number }): ReactElement {
  const isCompact = useIsCompactLayout();
  const opacity = useSharedValue(0);
  const elevation = useSharedValue(1);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: 1 + elevation.get() * 0.7 }, { rotate: `${elevation.get() * -14}deg` }],
  }));

  useEffect(() => {
    const fade = withTiming(1, { duration: DURATIONS_MS.fast, reduceMotion: ReduceMotion.Never });
    opacity.set(withDelay(START_DELAY_MS, fade, ReduceMotion.Never));
    elevation.set(
      withDelay(START_DELAY_MS, withSpring(0, { duration: DURATIONS_MS.slow, dampingRatio: 0.6 })),
    );
    const timer = setTimeout(() => playHaptic('success'), START_DELAY_MS + DURATIONS_MS.fast);
    return () => clearTimeout(timer);
  }, [elevation, opacity]);

  return (
    <Animated.View style={entranceStyle}>
      <DayIllustration dayNumber={dayNumber} size={isCompact ? COMPACT_SIZE : 'hero'} />
    </Animated.View>
  );
}
