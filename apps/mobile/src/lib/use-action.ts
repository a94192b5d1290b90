import { useRef, useState } from 'react';

import { getFailureMessage } from './failure-messages';

export interface Action<Parameters extends unknown[]> {
  /** Does nothing during an earlier run, and never rejects: a failure sets `errorMessage`. */
  runAction: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
}

/** Tracks the progress and the failure of something that the user starts. */
export function useAction<Parameters extends unknown[]>(
  performAction: (...parameters: Parameters) => Promise<void>,
  getErrorMessage: (error: unknown) => string = getFailureMessage,
): Action<Parameters> {
  // The keyboard and autofill submit too, so a button's double-tap guard is not enough.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await performAction(...parameters);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning, errorMessage, setErrorMessage };
}
