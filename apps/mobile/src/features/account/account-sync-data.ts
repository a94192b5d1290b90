import { getProfilePath } from '@tendril/domain/paths';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { create } from 'zustand';

import { getRefusalReason, useCallable } from '@/lib/callable';
import { getDeviceCountry, getDeviceTimeZone } from '@/lib/device-region';
import { restartFailedQueries, restartStaleListener } from '@/lib/mirror/query-registry';
import { useServices } from '@/lib/services';
import { useUid } from '@/lib/signed-in-user';

import { setServerTime } from './server-clock';
import { useSignOut } from './use-sign-out';

const useSyncState = create(() => ({ hasFailed: false }));

export function useHasSyncFailed(): boolean {
  return useSyncState((state) => state.hasFailed);
}

/** The returned function never rejects: a failure shows in `useHasSyncFailed`. */
export function useSyncAccount(): () => Promise<void> {
  const syncAccount = useCallable('syncAccount');
  const signOut = useSignOut();
  const uid = useUid();
  return async () => {
    useSyncState.setState({ hasFailed: false });
    try {
      setServerTime(
        await syncAccount({ timezone: getDeviceTimeZone(), country: getDeviceCountry() }),
      );
      // The rules refuse a listener that started before the profile existed.
      restartFailedQueries();
      if (uid) restartStaleListener(uid, getProfilePath(uid));
    } catch (error) {
      if (getRefusalReason(error) === 'accountDeleted') await signOut();
      else useSyncState.setState({ hasFailed: true });
    }
  };
}

/** The returned function drops Firestore's connection and opens a new one. */
export function useRestartNetwork(): () => void {
  const { firestore } = useServices().firebase;
  return () => {
    // The SDK queues the two calls in order.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
  };
}
