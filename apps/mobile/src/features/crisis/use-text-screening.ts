import type { CrisisCategory } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';

import { useCallable } from '@/lib/callable';
import { useIsOnline } from '@/lib/connectivity';
import { useUid } from '@/lib/signed-in-user';

import { openCrisisSheet } from './open-crisis-sheet';

/** `unknown`: the detector found nothing and the server gave no answer. */
type ScreeningOutcome = CrisisCategory | 'none' | 'unknown';

/**
 * Returns a function that screens text other than a chat message and opens the Crisis sheet on a
 * yes. It never rejects, and the detector's yes does not wait for the network.
 */
export function useTextScreening(): (text: string) => Promise<ScreeningOutcome> {
  const screenCrisis = useCallable('screenCrisis');
  const isSignedIn = useUid() !== null;
  const isOnline = useIsOnline();

  async function screenOnServer(text: string): Promise<ScreeningOutcome> {
    if (!isSignedIn || !isOnline) return 'unknown';
    try {
      return (await screenCrisis({ text })).crisisCategory ?? 'none';
    } catch {
      return 'unknown';
    }
  }

  return async (text) => {
    if (text.trim() === '') return 'none';

    const detectedCategory = detectCrisis(text);
    if (detectedCategory) {
      openCrisisSheet(detectedCategory);
      // The server records the crisis, which pauses ads and raises the day's message limit.
      void screenOnServer(text);
      return detectedCategory;
    }

    const outcome = await screenOnServer(text);
    if (outcome !== 'none' && outcome !== 'unknown') openCrisisSheet(outcome);
    return outcome;
  };
}
