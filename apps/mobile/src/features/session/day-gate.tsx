import { getDayAccess } from '@tendril/domain/access';
import type { PlanDay } from '@tendril/domain/records';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { useIsSubscribed } from '@/features/account/profile-data';
import { useServerNow } from '@/features/account/server-clock';
import { ConversationPlaceholder } from '@/features/conversation/conversation-placeholder';
import { SubscriptionPrompt } from '@/features/conversation/subscription-prompt';
import { describeUnlockTime } from '@/features/plan/describe-unlock-time';
import { usePlanWithDays } from '@/features/plan/use-plan-with-days';
import { navigateHome } from '@/lib/navigate-home';

function GateScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<ScreenHeader leading="close" />}>{children}</Screen>;
}

function UnavailableDay(texts: { title: string; message: string }): ReactElement {
  return (
    <GateScreen>
      <StateView kind="empty" {...texts}>
        <Button label="Back to Home" onPress={navigateHome} />
      </StateView>
    </GateScreen>
  );
}

/** Renders the route's day of the current plan, or the reason why it cannot be opened. */
export function DayGate({ children }: { children: (day: PlanDay) => ReactElement }): ReactElement {
  const dayNumber = Number(useLocalSearchParams().dayNumber);
  const { data, status, retryQuery } = usePlanWithDays();
  const isSubscribed = useIsSubscribed();
  const now = useServerNow();

  if (status !== 'ready') {
    return (
      <GateScreen>
        <ConversationPlaceholder status={status} onRetry={retryQuery} />
      </GateScreen>
    );
  }
  const day = data?.days.find((candidate) => candidate.dayNumber === dayNumber);
  if (!data || !day) {
    return (
      <UnavailableDay title="That day isn’t in your plan" message="Home shows where you are now." />
    );
  }

  const access = getDayAccess(data.plan, day, isSubscribed);
  if (access === 'needsSubscription') {
    return (
      <GateScreen>
        <SubscriptionPrompt title={`Day ${dayNumber} opens with a subscription`} />
      </GateScreen>
    );
  }
  if (access === 'locked') {
    const unlockTime = describeUnlockTime(data.plan, dayNumber, now);
    return (
      <UnavailableDay
        title="That day isn’t ready yet"
        message={`Day ${dayNumber} opens ${unlockTime}. No rush.`}
      />
    );
  }
  return children(day);
}
