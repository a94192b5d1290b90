import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** A value that eases from 0 to 1 and back once per `periodMs`. It stays 0 under Reduce Motion. */
export function useOscillation(periodMs: number): SharedValue<number> {
  const phase = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: periodMs / 2, easing: Easing.inOut(Easing.sin) };
    phase.set(withRepeat(withTiming(1, timing), -1, true));
    return () => cancelAnimation(phase);
  }, [isMotionReduced, periodMs, phase]);

  return phase;
}
