import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { SkeletonGroup } from '@/components/skeleton-group';
import { StateView } from '@/components/state-view';
import { useCurrentPlan } from '@/features/plan/plan-data';
import { useIsOnline } from '@/lib/connectivity';
import { useConfirmation } from '@/lib/use-confirmation';

import { useHasSyncFailed, useRestartNetwork, useSyncAccount } from './account-sync-data';
import { SignOutDialog } from './sign-out-dialog';
import { useSignOut } from './use-sign-out';

const LOADING_TIMEOUT_MS = 20_000;

/** Shown to a signed-in user whose profile and plan are not on this phone yet. */
export function AccountLoadingScreen(): ReactElement {
  const isOnline = useIsOnline();
  const hasSyncFailed = useHasSyncFailed();
  const { status } = useCurrentPlan();
  const syncAccount = useSyncAccount();
  const { openDialog, dialogProps } = useConfirmation(useSignOut());
  const restartNetwork = useRestartNetwork();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const hasQueryFailed = status === 'error' || status === 'offline';
  const hasFailed = !isOnline || hasSyncFailed || hasQueryFailed || hasTimedOut;

  useEffect(() => {
    if (hasTimedOut) return;
    const timer = setTimeout(() => setHasTimedOut(true), LOADING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTimedOut]);

  function retryLoading(): Promise<void> {
    setHasTimedOut(false);
    restartNetwork();
    return syncAccount();
  }

  return (
    <Screen header={<ScreenHeader leading="avatar" title="Tendril" />}>
      {hasFailed ? (
        <StateView
          kind={isOnline ? 'error' : 'offline'}
          title={isOnline ? 'We couldn’t open your account' : 'You’re offline'}
          message="Check your connection and we’ll pick up from here. “Get help” works without one."
          onRetry={isOnline ? retryLoading : undefined}
        >
          <Button label="Sign out" variant="plain" onPress={openDialog} />
          <SignOutDialog {...dialogProps} />
        </StateView>
      ) : (
        <SkeletonGroup label="Opening your account">
          <Skeleton shape="heading" />
          <Skeleton shape="card" />
          <Skeleton shape="row" />
          <Skeleton shape="row" />
        </SkeletonGroup>
      )}
    </Screen>
  );
}
