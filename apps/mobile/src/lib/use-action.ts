import { useState } from 'react';

import { getFailureMessage } from './failure-messages';

interface Action<Parameters extends unknown[]> {
  /** Never rejects: a failure sets `errorMessage`. */
  runAction: (...parameters: Parameters) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
  clearError: () => void;
}

/** Tracks the progress and the failure of something that a button starts. */
export function useAction<Parameters extends unknown[]>(
  performAction: (...parameters: Parameters) => Promise<void>,
): Action<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function clearError(): void {
    setErrorMessage(null);
  }

  async function runAction(...parameters: Parameters): Promise<void> {
    clearError();
    setIsRunning(true);
    try {
      await performAction(...parameters);
    } catch (error) {
      setErrorMessage(getFailureMessage(error));
    }
    setIsRunning(false);
  }

  return { runAction, isRunning, errorMessage, clearError };
}
