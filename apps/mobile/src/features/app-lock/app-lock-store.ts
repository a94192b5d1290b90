import { create } from 'zustand';

import type { DeviceAuthenticator } from '@/lib/services';
import { useSignedInUser, useUid } from '@/lib/signed-in-user';
import { readUserValue, writeUserValue } from '@/lib/user-storage';

export const APP_LOCK_STORAGE_NAME = 'app-lock';

interface AppLockState {
  /** The user whose setting is loaded. */
  uid: string | null;
  isEnabled: boolean;
  isLocked: boolean;
  /** True while iOS shows the app switcher or a system prompt over the running app. */
  isInactive: boolean;
  isAuthenticating: boolean;
  /** Each locking prompts by itself once. After a cancellation the user must ask again. */
  autoPrompt: 'none' | 'awaitingForeground' | 'due';
}

const INITIAL_STATE: AppLockState = {
  uid: null,
  isEnabled: false,
  isLocked: false,
  isInactive: false,
  isAuthenticating: false,
  autoPrompt: 'none',
};

export const useAppLockStore = create(() => INITIAL_STATE);

/** Also true while the signed-in user's setting is being read. */
export function useIsAppLocked(): boolean {
  const uid = useUid();
  return useAppLockStore((state) => uid !== null && (state.uid !== uid || state.isLocked));
}

export function resetAppLock(): void {
  useAppLockStore.setState(INITIAL_STATE);
}

export async function loadAppLock(uid: string): Promise<void> {
  const isEnabled = (await readUserValue(uid, APP_LOCK_STORAGE_NAME)) === true;
  if (useSignedInUser.getState().uid !== uid) return;
  const autoPrompt = isEnabled ? 'due' : 'none';
  useAppLockStore.setState({ uid, isEnabled, isLocked: isEnabled, autoPrompt });
}

export function lockApp(): void {
  const { isEnabled, isAuthenticating } = useAppLockStore.getState();
  if (!isEnabled) return;
  // Android's passcode prompt backgrounds the app, so prompting on return would never end.
  const autoPrompt = isAuthenticating ? 'none' : 'awaitingForeground';
  useAppLockStore.setState({ isLocked: true, autoPrompt });
}

export function setInactive(isInactive: boolean): void {
  useAppLockStore.setState({ isInactive });
}

export function allowAutoPrompt(): void {
  if (useAppLockStore.getState().autoPrompt !== 'awaitingForeground') return;
  useAppLockStore.setState({ autoPrompt: 'due' });
}

type AuthenticationOutcome = 'confirmed' | 'declined' | 'unavailable';

async function authenticateOwner(
  authenticator: DeviceAuthenticator,
  promptMessage: string,
): Promise<AuthenticationOutcome> {
  if (useAppLockStore.getState().isAuthenticating) return 'declined';
  useAppLockStore.setState({ isAuthenticating: true, autoPrompt: 'none' });
  try {
    if (!(await authenticator.isAvailable())) return 'unavailable';
    return (await authenticator.authenticateUser(promptMessage)) ? 'confirmed' : 'declined';
  } finally {
    useAppLockStore.setState({ isAuthenticating: false });
  }
}

/** A phone whose passcode was removed cannot confirm anyone, and must not lock its owner out. */
export async function unlockApp(authenticator: DeviceAuthenticator): Promise<void> {
  const outcome = await authenticateOwner(authenticator, 'Unlock Tendril');
  if (outcome !== 'declined') useAppLockStore.setState({ isLocked: false });
}

export async function setAppLockEnabled(
  authenticator: DeviceAuthenticator,
  isEnabled: boolean,
): Promise<AuthenticationOutcome> {
  const promptMessage = isEnabled ? 'Turn on app lock' : 'Turn off app lock';
  const outcome = await authenticateOwner(authenticator, promptMessage);
  const isAllowed = isEnabled ? outcome === 'confirmed' : outcome !== 'declined';
  const { uid } = useAppLockStore.getState();
  if (isAllowed && uid !== null) {
    await writeUserValue(uid, APP_LOCK_STORAGE_NAME, isEnabled);
    useAppLockStore.setState({ isEnabled, isLocked: false });
  }
  return outcome;
}
