import type { ServerTime } from '@tendril/domain/callables';
import { create } from 'zustand';

interface ServerClock {
  /** The server's time minus the phone's, so a wrong phone clock changes nothing. */
  offsetMs: number;
  now: Date;
  lastSync: ServerTime | null;
}

const useServerClock = create<ServerClock>(() => ({
  offsetMs: 0,
  now: new Date(),
  lastSync: null,
}));

export function getServerNow(): Date {
  return new Date(Date.now() + useServerClock.getState().offsetMs);
}

export function refreshServerNow(): void {
  useServerClock.setState({ now: getServerNow() });
}

/** Null returns to the phone's clock. */
export function setServerTime(serverTime: ServerTime | null): void {
  const nowMs = serverTime?.nowMs ?? Date.now();
  useServerClock.setState({
    offsetMs: nowMs - Date.now(),
    now: new Date(nowMs),
    lastSync: serverTime,
  });
}

/** The server's time, renewed each minute. Before the first sync it is the phone's time. */
export function useServerNow(): Date {
  return useServerClock((clock) => clock.now);
}

/** The answer of the latest `syncAccount`, which is repeated at midnight. Null before the first. */
export function useServerTime(): ServerTime | null {
  return useServerClock((clock) => clock.lastSync);
}
