import { useEffect, useEffectEvent, useRef } from 'react';

import { useCurrentPlan } from '@/features/plan/plan-data';
import { useIsOnline } from '@/lib/connectivity';
import { useForeground } from '@/lib/use-foreground';

import { useHasSyncFailed, useSyncAccount } from './account-sync-data';
import { getNextSyncTimeMs } from './get-next-sync-time';
import { useProfile } from './profile-data';
import { getServerNow, refreshServerNow, useServerTime } from './server-clock';

const RETRY_DELAY_MS = 30_000;
const CLOCK_REFRESH_INTERVAL_MS = 60_000;

/** Calls `syncAccount` at launch, reconnect and foreground, and when a day or an expiry is due. */
export function useAccountSyncSchedule(): void {
  const syncAccount = useSyncAccount();
  const isOnline = useIsOnline();
  const hasFailed = useHasSyncFailed();
  const lastSync = useServerTime();
  const profile = useProfile().data;
  const plan = useCurrentPlan().data;
  const pendingCallCount = useRef(0);

  const nextSyncTimeMs =
    lastSync && getNextSyncTimeMs(lastSync, [plan?.nextUnlockAt, profile?.subscriptionExpiresAt]);

  function startSync(): void {
    refreshServerNow();
    if (!isOnline) return;
    pendingCallCount.current += 1;
    void syncAccount().then(() => {
      pendingCallCount.current -= 1;
    });
  }
  const startScheduledSync = useEffectEvent(startSync);

  useForeground(startSync);

  useEffect(() => {
    startScheduledSync();
  }, [isOnline]);

  useEffect(() => {
    const dueDelayMs = nextSyncTimeMs === null ? null : nextSyncTimeMs - getServerNow().getTime();
    const delayMs = hasFailed ? RETRY_DELAY_MS : dueDelayMs;
    if (delayMs === null) return;
    const timer = setTimeout(() => {
      // The outcome of a pending call schedules the next one.
      if (hasFailed || pendingCallCount.current === 0) startScheduledSync();
    }, delayMs);
    return () => {
      clearTimeout(timer);
    };
  }, [lastSync, nextSyncTimeMs, hasFailed]);

  useEffect(() => {
    const timer = setInterval(refreshServerNow, CLOCK_REFRESH_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, []);
}
