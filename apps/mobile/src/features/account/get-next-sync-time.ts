import type { ServerTime } from '@tendril/domain/callables';

/** The earliest of local midnight and the `deadlines` that `lastSync` has not yet applied. */
export function getNextSyncTimeMs(
  lastSync: ServerTime,
  deadlines: (Date | null | undefined)[],
): number {
  const futureTimesMs = deadlines
    .flatMap((deadline) => deadline?.getTime() ?? [])
    .filter((timeMs) => timeMs > lastSync.nowMs);
  return Math.min(lastSync.nextMidnightMs, ...futureTimesMs);
}
