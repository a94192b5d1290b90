import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { SkeletonGroup } from '@/components/skeleton-group';
import { StateView } from '@/components/state-view';

import { useSafetyPlan } from './safety-plan-data';
import { SafetyPlanSections } from './safety-plan-sections';
import { SECTIONS } from './sections';

export function SafetyPlanScreen(): ReactElement {
  const { data: items, status, retryQuery } = useSafetyPlan();

  return (
    <Screen header={<ScreenHeader leading="close" title="My safety plan" />}>
      {status === 'ready' && <SafetyPlanSections items={items} />}
      {status === 'loading' && (
        <SkeletonGroup label="Loading your safety plan">
          <Skeleton shape="heading" width="70%" />
          <Skeleton shape="line" />
          {Object.keys(SECTIONS).map((sectionName) => (
            <Skeleton key={sectionName} />
          ))}
        </SkeletonGroup>
      )}
      {status === 'offline' && (
        <StateView
          kind="offline"
          title="You’re offline"
          message="Your plan isn’t on this phone yet. It will be once you connect. Get help works without a connection."
        />
      )}
      {status === 'error' && (
        <StateView
          kind="error"
          title="We couldn’t open your plan"
          message="Try again. If you need someone now, tap Get help."
          onRetry={retryQuery}
        />
      )}
    </Screen>
  );
}
