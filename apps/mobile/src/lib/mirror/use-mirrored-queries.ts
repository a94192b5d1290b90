import type { StoredRecord } from '@tendril/domain/records';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useIsOnline } from '../connectivity';
import { useServices } from '../services';
import { useUid } from '../signed-in-user';
import type { MirroredQuery, QueryStatus } from './mirrored-query';
import type { QueryDescription } from './query-listener';
import { getMirroredQuery, restartFailedQueries } from './query-registry';
import type { QueryResult } from './use-mirrored-query';

const STATUS_PRECEDENCE: QueryStatus[] = ['error', 'offline', 'loading'];

/** Returns `ready` only when every result is ready. */
export function combineStatuses(results: { status: QueryStatus }[]): QueryStatus {
  const statuses = results.map((result) => result.status);
  return STATUS_PRECEDENCE.find((status) => statuses.includes(status)) ?? 'ready';
}

/** Like `useMirroredQuery` for a varying number of queries. Their records are concatenated. */
export function useMirroredQueries<T extends StoredRecord>(
  describeQueries: (uid: string) => QueryDescription[],
): QueryResult<T[]> {
  const services = useServices();
  const uid = useUid();
  const isOnline = useIsOnline();
  const selectQueries = useShallow((ownerUid: string | null) =>
    ownerUid === null
      ? []
      : describeQueries(ownerUid).map((target) => getMirroredQuery(services, ownerUid, target)),
  );
  const selectStates = useShallow((items: MirroredQuery[]) => items.map((item) => item.getState()));
  const queries = selectQueries(uid);

  // A new `subscribe` function would restart every Firestore listener.
  const subscribe = useCallback(
    (subscriber: () => void) => {
      const unsubscribers = queries.map((query) => query.subscribe(subscriber));
      return (): void => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [queries],
  );
  const states = useSyncExternalStore(subscribe, () => selectStates(queries));
  const status = combineStatuses(states);

  return {
    // The security rules and the server's typed writes guarantee the shape of stored documents.
    data: states.flatMap((state) => state.records) as T[],
    status: status === 'loading' && !isOnline ? 'offline' : status,
    isSynced: states.every((state) => state.isSynced),
    retryQuery: restartFailedQueries,
  };
}
