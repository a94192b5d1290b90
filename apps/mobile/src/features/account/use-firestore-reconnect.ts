import { useForeground } from '@/lib/use-foreground';
import { useReconnect } from '@/lib/use-reconnect';

import { useRestartNetwork } from './account-sync-data';

/** On a phone the SDK gets no online event, and would back off for up to a minute. */
export function useFirestoreReconnect(): void {
  const restartNetwork = useRestartNetwork();
  useReconnect(restartNetwork);
  useForeground(restartNetwork);
}
