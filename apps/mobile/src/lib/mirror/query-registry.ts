import type { Services } from '../services';
import { MirroredQuery } from './mirrored-query';
import type { ListenerTarget } from './query-listener';

const queriesByKey = new Map<string, MirroredQuery>();

export function getMirroredQuery(
  services: Services,
  uid: string,
  target: ListenerTarget,
): MirroredQuery {
  const key = JSON.stringify([uid, target]);
  const mirroredQuery = queriesByKey.get(key) ?? new MirroredQuery(services, uid, target);
  queriesByKey.set(key, mirroredQuery);
  return mirroredQuery;
}

export function restartFailedQueries(): void {
  for (const mirroredQuery of queriesByKey.values()) mirroredQuery.startListener();
}

/** Listens again from the start, unless some query already has a record. */
export function restartQueriesIfAllEmpty(): void {
  const queries = [...queriesByKey.values()];
  if (queries.some((mirroredQuery) => mirroredQuery.getState().records.length > 0)) return;
  for (const mirroredQuery of queries) mirroredQuery.restartListener();
}

export function clearMirroredQueries(): void {
  queriesByKey.clear();
}
