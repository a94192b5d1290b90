import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * A value that eases from 0 to 1 and back once per `periodMs`. Under Reduce Motion it stays 0,
 * unless `effect` is a fade.
 */
export function useOscillation(
  periodMs: number,
  effect: 'motion' | 'fade' = 'motion',
): SharedValue<number> {
  const phase = useSharedValue(0);
  const isDisabled = useReducedMotion() && effect === 'motion';

  useEffect(() => {
    if (isDisabled) return;
    const reduceMotion = ReduceMotion.Never;
    const timing = { duration: periodMs / 2, easing: Easing.inOut(Easing.sin), reduceMotion };
    phase.set(withRepeat(withTiming(1, timing), -1, true, undefined, reduceMotion));
    return () => cancelAnimation(phase);
  }, [isDisabled, periodMs, phase]);

  return phase;
}
