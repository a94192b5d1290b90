import { useSyncExternalStore } from 'react';

const REFRESH_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => {
    clearInterval(timer);
  };
}

/** Evaluates `getValue`, which reads the phone's clock, at each render and once a minute. */
export function useClockValue<Value extends string | boolean>(getValue: () => Value): Value {
  return useSyncExternalStore(subscribeToClock, getValue);
}
