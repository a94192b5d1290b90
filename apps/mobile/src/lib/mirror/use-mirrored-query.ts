import type { StoredRecord } from '@tendril/domain/records';
import { useSyncExternalStore } from 'react';

import { useIsOnline } from '../connectivity';
import { useServices } from '../services';
import { useUid } from '../signed-in-user';
import { INITIAL_QUERY_STATE, type QueryState, type QueryStatus } from './mirrored-query';
import type { ListenerTarget, QueryDescription } from './query-listener';
import { getMirroredQuery, restartFailedQueries } from './query-registry';

export interface QueryResult<Data> {
  data: Data;
  status: QueryStatus;
  /** False while `data` comes from the mirror and may be out of date. */
  isSynced: boolean;
  retryQuery: () => void;
}

const IDLE_QUERY = {
  subscribe: () => (): void => undefined,
  getState: (): QueryState => INITIAL_QUERY_STATE,
};

function useTarget<T extends StoredRecord>(
  getTarget: (uid: string) => ListenerTarget | null,
): QueryResult<T[]> {
  const services = useServices();
  const uid = useUid();
  const isOnline = useIsOnline();
  const target = uid === null ? null : getTarget(uid);
  const { subscribe, getState } =
    uid !== null && target ? getMirroredQuery(services, uid, target) : IDLE_QUERY;
  const { records, status, isSynced } = useSyncExternalStore(subscribe, getState);
  return {
    // The security rules and the server's typed writes guarantee the shape of stored documents.
    data: records as T[],
    status: status === 'loading' && !isOnline ? 'offline' : status,
    isSynced,
    retryQuery: restartFailedQueries,
  };
}

/**
 * Returns mirrored records at once, then the server's. The status stays `loading` while nobody is
 * signed in or `describeQuery` returns null.
 */
export function useMirroredQuery<T extends StoredRecord>(
  describeQuery: (uid: string) => QueryDescription | null,
): QueryResult<T[]> {
  return useTarget<T>(describeQuery);
}

/** Like `useMirroredQuery`. Null `data` with the status `ready` means that there is no document. */
export function useMirroredDocument<T extends StoredRecord>(
  getPath: (uid: string) => string | null,
): QueryResult<T | null> {
  const result = useTarget<T>((uid) => {
    const documentPath = getPath(uid);
    return documentPath === null ? null : { documentPath };
  });
  return { ...result, data: result.data[0] ?? null };
}
