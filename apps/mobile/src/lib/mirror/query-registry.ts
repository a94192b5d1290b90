import type { Services } from '../services';
import { MirroredQuery } from './mirrored-query';
import type { ListenerTarget } from './query-listener';

const queriesByKey = new Map<string, MirroredQuery>();

function getQueryKey(uid: string, target: ListenerTarget): string {
  return JSON.stringify([uid, target]);
}

export function getMirroredQuery(
  services: Services,
  uid: string,
  target: ListenerTarget,
): MirroredQuery {
  const key = getQueryKey(uid, target);
  const mirroredQuery = queriesByKey.get(key) ?? new MirroredQuery(services, uid, target);
  queriesByKey.set(key, mirroredQuery);
  return mirroredQuery;
}

export function restartFailedQueries(): void {
  for (const mirroredQuery of queriesByKey.values()) mirroredQuery.startListener();
}

/**
 * A listener can miss a write that commits while it attaches. After a callable has written a
 * document, this restarts its listener unless that already shows the document with `writtenFields`.
 */
export function restartStaleListener(
  uid: string,
  documentPath: string,
  writtenFields: Record<string, string> = {},
): void {
  const mirroredQuery = queriesByKey.get(getQueryKey(uid, { documentPath }));
  const record = mirroredQuery?.getState().records[0];
  const isCurrent =
    record !== undefined &&
    Object.entries(writtenFields).every(([name, value]) => Reflect.get(record, name) === value);
  if (!isCurrent) mirroredQuery?.restartListener();
}

export function clearMirroredQueries(): void {
  queriesByKey.clear();
}
