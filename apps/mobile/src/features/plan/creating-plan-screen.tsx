import { router, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, type ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { openAccount } from '@/features/account/open-account';
import { navigateHome } from '@/lib/navigate-home';

import { GenerationFailure } from './generation-failure';
import { GenerationProgress } from './generation-progress';
import { usePlanGeneration } from './plan-generation-data';

export function CreatingPlanScreen(): ReactElement {
  const { status, error, isFirstPlan, requestPlan } = usePlanGeneration();
  // Navigating while unfocused would close the Crisis sheet above this screen.
  const isFocused = useIsFocused();
  // The router drops a navigation to a route whose guard has not opened yet.
  const isOverviewReachable = useNavigationState((state) => state.routeNames.includes('(member)'));
  const shouldOpenOverview = status === 'active' && isFocused && isOverviewReachable;

  useEffect(() => {
    if (shouldOpenOverview) router.dismissTo('/plan', { withAnchor: true });
  }, [shouldOpenOverview]);

  return (
    <Screen
      header={
        <ScreenHeader leading="close" onLeadingPress={isFirstPlan ? openAccount : navigateHome} />
      }
    >
      {status === 'failed' && (
        <GenerationFailure error={error} isFirstPlan={isFirstPlan} onRetry={requestPlan} />
      )}
      {status === 'offline' && (
        <StateView
          kind="offline"
          title="You’re offline"
          message="Your answers are saved. Pip will carry on as soon as you’re connected."
        />
      )}
      {(status === 'generating' || status === 'active') && <GenerationProgress />}
    </Screen>
  );
}
