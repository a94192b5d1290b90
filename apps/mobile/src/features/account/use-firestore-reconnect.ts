import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { useServices } from '@/lib/services';
import { useAppStateChange } from '@/lib/use-app-state-change';
import { useReconnect } from '@/lib/use-reconnect';

/** On a phone the SDK gets no online event, and would back off for up to a minute. */
export function useFirestoreReconnect(): void {
  const { firestore } = useServices().firebase;

  function restartNetwork(): void {
    // The SDK queues the two calls in order.
    void disableNetwork(firestore);
    void enableNetwork(firestore);
  }

  useReconnect(restartNetwork);
  useAppStateChange('active', restartNetwork);
}
