import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls `listener` when the focused screen is covered, left or unmounted. */
export function useBlur(listener: () => void): void {
  const isFocused = useIsFocused();
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    if (!isFocused) return;
    return () => {
      callListener();
    };
  }, [isFocused]);
}
