import { millisecondsInHour } from 'date-fns/constants';
import { useEffect } from 'react';
import { create } from 'zustand';

import { getServerNow } from '@/features/account/server-clock';
import { useSignedInUser, useUid } from '@/lib/signed-in-user';
import { readUserValue, writeUserValue } from '@/lib/user-storage';

/** An older crisis does not open the sheet, for example on a phone that has just signed in. */
export const MAX_CRISIS_AGE_MS = millisecondsInHour;

const STORAGE_NAME = 'last-crisis-ms';

const useLastCrisisByUid = create<Record<string, Date>>(() => ({}));

async function loadLocalCrisis(uid: string): Promise<void> {
  const storedMs = await readUserValue(uid, STORAGE_NAME);
  if (typeof storedMs !== 'number') return;
  useLastCrisisByUid.setState((state) => ({ [uid]: new Date(storedMs), ...state }));
}

export async function readLocalCrisisAt(uid: string): Promise<Date | null> {
  await loadLocalCrisis(uid);
  return useLastCrisisByUid.getState()[uid] ?? null;
}

/** The server never learns of a crisis that is detected offline, so the phone records it too. */
export async function recordLocalCrisis(): Promise<void> {
  const { uid } = useSignedInUser.getState();
  if (!uid) return;
  const now = getServerNow();
  useLastCrisisByUid.setState({ [uid]: now });
  // With a full storage the instant lasts until the app exits.
  await Promise.allSettled([writeUserValue(uid, STORAGE_NAME, now.getTime())]);
}

/** The phone's counterpart of the profile's `lastCrisisAt`. */
export function useLocalCrisisAt(): Date | null {
  const uid = useUid();
  useEffect(() => {
    if (uid !== null) void loadLocalCrisis(uid);
  }, [uid]);
  return useLastCrisisByUid((state) => (uid === null ? null : (state[uid] ?? null)));
}
