import AsyncStorage from '@react-native-async-storage/async-storage';
import { differenceInDays } from 'date-fns/differenceInDays';

import { APP_LOCK_STORAGE_NAME } from '@/features/app-lock/app-lock-store';
import { DRAFT_NAME_PREFIX } from '@/lib/drafts';
import { SIGNED_IN_UID_KEY } from '@/lib/signed-in-user';
import { clearUserStorage } from '@/lib/user-storage';

const FORCED_SIGN_OUT_TIME_KEY = 'tendril:v1:forced-sign-out-time';

/** Bounded, because Firebase Auth reports a deleted account exactly as it does a revoked token. */
export const DRAFT_RETENTION_DAYS = 30;

/** Drafts exist nowhere else, and a forced sign-out must not switch the app lock off. */
function isRetainedName(name: string): boolean {
  return name.startsWith(DRAFT_NAME_PREFIX) || name === APP_LOCK_STORAGE_NAME;
}

async function isRetentionActive(now: Date): Promise<boolean> {
  const signOutTime = await AsyncStorage.getItem(FORCED_SIGN_OUT_TIME_KEY);
  return signOutTime !== null && differenceInDays(now, signOutTime) < DRAFT_RETENTION_DAYS;
}

/** Records `uid` as signed in, and erases what was retained for any other account. */
export async function openSessionStorage(uid: string): Promise<void> {
  await Promise.all([
    AsyncStorage.setItem(SIGNED_IN_UID_KEY, uid),
    clearUserStorage((storedUid) => storedUid === uid),
  ]);
}

/** Precedes each sign-out that the app starts, so `closeSessionStorage` then retains nothing. */
export async function eraseSessionStorage(): Promise<void> {
  await AsyncStorage.removeItem(SIGNED_IN_UID_KEY);
  await AsyncStorage.removeItem(FORCED_SIGN_OUT_TIME_KEY);
  await clearUserStorage();
}

/**
 * Erases the stored values of a signed-out user. A sign-out without `eraseSessionStorage` was
 * forced by Firebase Auth, and retains the drafts and the app lock for `DRAFT_RETENTION_DAYS`.
 */
export async function closeSessionStorage(now: Date): Promise<{ isForced: boolean }> {
  const isForced = (await AsyncStorage.getItem(SIGNED_IN_UID_KEY)) !== null;
  const isRetaining = isForced || (await isRetentionActive(now));
  await clearUserStorage((_uid, name) => isRetaining && isRetainedName(name));
  if (isForced) await AsyncStorage.setItem(FORCED_SIGN_OUT_TIME_KEY, now.toISOString());
  // Last, so that the next launch repeats a forced sign-out that was interrupted.
  await AsyncStorage.removeItem(SIGNED_IN_UID_KEY);
  return { isForced };
}
