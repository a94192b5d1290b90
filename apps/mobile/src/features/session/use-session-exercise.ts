import { create } from 'zustand';

import { useIsOnline } from '@/lib/connectivity';
import { useUid } from '@/lib/signed-in-user';

import { useAdvanceSession } from './session-data';

// An exercise works offline, so its end may not reach the server. It need not be repeated then.
const useFinishedExercises = create<Record<string, boolean | undefined>>(() => ({}));

function markFinished(key: string): void {
  useFinishedExercises.setState({ [key]: true });
}

interface SessionExercise {
  isFinished: boolean;
  finishExercise: () => Promise<void>;
}

export function useSessionExercise(dayId: string): SessionExercise {
  const advanceSession = useAdvanceSession(dayId);
  const isOnline = useIsOnline();
  const key = JSON.stringify([useUid(), dayId]);
  return {
    isFinished: useFinishedExercises((finished) => finished[key] === true),
    finishExercise: async () => {
      markFinished(key);
      if (isOnline)
        await advanceSession({ stage: 'exercise', promptIndex: 0, outcome: 'finished' });
    },
  };
}
