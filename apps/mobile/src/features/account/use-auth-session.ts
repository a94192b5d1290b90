import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { useEffect } from 'react';

import { showToast } from '@/components/toast';
import { loadDrafts, useDraftStore } from '@/lib/drafts';
import { loadMirror } from '@/lib/mirror/mirror-storage';
import { clearMirroredQueries } from '@/lib/mirror/query-registry';
import { useServices, type Services } from '@/lib/services';
import { SIGNED_IN_UID_KEY, useSignedInUser } from '@/lib/signed-in-user';

import { setServerTime } from './server-clock';
import { closeSessionStorage, DRAFT_RETENTION_DAYS, openSessionStorage } from './session-storage';

async function openUserData(uid: string): Promise<void> {
  await Promise.all([loadMirror(uid), loadDrafts(uid)]);
  useSignedInUser.setState({ uid });
  await openSessionStorage(uid);
}

function showForcedSignOutToast(hasDrafts: boolean): void {
  showToast(
    hasDrafts
      ? `You’ve been signed out. Sign in within ${DRAFT_RETENTION_DAYS} days to keep your unsent words.`
      : 'You’ve been signed out. Please sign in again.',
  );
}

// Also runs at each signed-out launch, which completes a sign-out that was interrupted.
async function closeUserData(services: Services, nextUid: string | null): Promise<void> {
  const hasDrafts = Object.keys(useDraftStore.getState()).length > 0;
  useSignedInUser.setState({ uid: null });
  clearMirroredQueries();
  setServerTime(null);
  const [{ isForced }] = await Promise.all([
    closeSessionStorage(new Date()),
    loadMirror(null),
    loadDrafts(null),
    services.reminderScheduler.cancelReminders(),
  ]);
  if (isForced && nextUid === null) showForcedSignOutToast(hasDrafts);
}

async function switchUser(services: Services, uid: string | null): Promise<void> {
  const previousUid = useSignedInUser.getState().uid;
  if (uid === previousUid) return;
  const reportFailure = (error: unknown): void => {
    services.crashReporter.reportError('switchUser', error);
  };
  if (previousUid || uid === null) await closeUserData(services, uid).catch(reportFailure);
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
