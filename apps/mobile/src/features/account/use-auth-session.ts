import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { loadDrafts } from '@/lib/drafts';
import { loadMirror } from '@/lib/mirror/mirror-storage';
import { clearMirroredQueries } from '@/lib/mirror/query-registry';
import { useServices, type Services } from '@/lib/services';
import { SIGNED_IN_UID_KEY, useSignedInUser } from '@/lib/signed-in-user';
import { clearUserStorage } from '@/lib/user-storage';

import { setServerTime } from './server-clock';

async function openUserData(uid: string): Promise<void> {
  await Promise.all([loadMirror(uid), loadDrafts(uid)]);
  useSignedInUser.setState({ uid });
  await AsyncStorage.setItem(SIGNED_IN_UID_KEY, uid);
}

// Also runs at each signed-out launch, which completes a sign-out that was interrupted.
async function eraseUserData({ reminderScheduler }: Services): Promise<void> {
  useSignedInUser.setState({ uid: null });
  clearMirroredQueries();
  setServerTime(null);
  await Promise.all([
    AsyncStorage.removeItem(SIGNED_IN_UID_KEY),
    clearUserStorage(),
    loadMirror(null),
    loadDrafts(null),
    reminderScheduler.cancelReminders(),
  ]);
}

async function switchUser(services: Services, uid: string | null): Promise<void> {
  const previousUid = useSignedInUser.getState().uid;
  if (uid === previousUid) return;
  const reportFailure = (error: unknown): void => {
    services.crashReporter.reportError('switchUser', error);
  };
  if (previousUid || uid === null) await eraseUserData(services).catch(reportFailure);
  try {
    services.fileAccess.deleteTemporaryFiles();
  } catch (error) {
    reportFailure(error);
  }
  if (uid) await openUserData(uid).catch(reportFailure);
}

/**
 * Keeps `useUid` and the data on the phone in step with Firebase Auth, starting from the uid that
 * was signed in last. Returns false until that uid's data is loaded. Mount it once.
 */
export function useAuthSession(): boolean {
  const services = useServices();

  useEffect(() => {
    // Switches run one at a time, in the order of their causes.
    let lastSwitch = AsyncStorage.getItem(SIGNED_IN_UID_KEY).then(
      (storedUid) => switchUser(services, storedUid),
      () => {
        useSignedInUser.setState({ uid: null });
      },
    );
    const stopListener = onAuthStateChanged(services.firebase.auth, (user) => {
      lastSwitch = lastSwitch.then(() => switchUser(services, user?.uid ?? null));
    });
    return () => {
      stopListener();
      clearMirroredQueries();
      setServerTime(null);
      useSignedInUser.setState({ uid: undefined });
    };
  }, [services]);

  return useSignedInUser((state) => state.uid !== undefined);
}
