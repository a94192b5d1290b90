import { useEffect } from 'react';

import { useProfile } from '@/features/account/profile-data';
import { useServerTime } from '@/features/account/server-clock';
import { useIsAppLocked } from '@/features/app-lock/app-lock-store';
import { navigateUnlessCrisisOpen } from '@/lib/crisis-route';
import { useUid } from '@/lib/signed-in-user';

import { MAX_CRISIS_AGE_MS, readLocalCrisisAt, recordLocalCrisis } from './local-crisis';

async function openSheetUnlessShown(uid: string, crisisTimeMs: number): Promise<void> {
  const shownAt = await readLocalCrisisAt(uid);
  // The phone's detector opens the sheet before the server records the same crisis.
  if (shownAt && shownAt.getTime() > crisisTimeMs - MAX_CRISIS_AGE_MS) return;
  navigateUnlessCrisisOpen('/crisis');
  await recordLocalCrisis();
}

/**
 * Opens the Crisis sheet for a screening whose yes never arrived, because the app was killed,
 * suspended or offline. It checks after each `syncAccount`, whichever screen is open.
 */
export function useMissedCrisis(): void {
  const uid = useUid();
  const crisisTimeMs = useProfile().data?.lastCrisisAt?.getTime();
  const syncTimeMs = useServerTime()?.nowMs;
  // Over the lock screen, the sheet would reveal the crisis to whoever holds the phone.
  const isLocked = useIsAppLocked();

  useEffect(() => {
    if (uid === null || isLocked || crisisTimeMs === undefined || syncTimeMs === undefined) return;
    const ageMs = syncTimeMs - crisisTimeMs;
    if (ageMs > 0 && ageMs < MAX_CRISIS_AGE_MS) void openSheetUnlessShown(uid, crisisTimeMs);
  }, [uid, isLocked, crisisTimeMs, syncTimeMs]);
}
