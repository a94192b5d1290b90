import { router, useIsFocused } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { SPACING } from '@/constants/theme';
import { openAccount } from '@/features/account/open-account';
import { navigateHome } from '@/lib/navigate-home';

import { GenerationFailure } from './generation-failure';
import { GrowingSprout } from './growing-sprout';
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
      {(status === 'generating' || status === 'active') && (
        <Card variant="ruled" aria-busy style={styles.card}>
          <AppText variant="handwriting">Something is taking root</AppText>
          <GrowingSprout />
          <Heading highlight="plan" align="center">
            Creating your plan
          </Heading>
          <AppText color="textMuted" align="center">
            Pip is turning what you shared into ten small days. Time for one slow breath.
          </AppText>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
