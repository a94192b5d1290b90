import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { Skeleton } from '@/components/skeleton';
import { StateView } from '@/components/state-view';
import { useIsSubscribed, useProfile } from '@/features/account/profile-data';
import { useServerNow } from '@/features/account/server-clock';
import { useIsOnline } from '@/lib/connectivity';

import { DayCard } from './day-card';
import { formatPossessive } from './format-possessive';
import { PlanPlaceholder } from './plan-placeholder';
import { usePlanWithDays, type PlanWithDays } from './use-plan-with-days';

const SKELETON_CARD_COUNT = 7;
// The model's title can hold a 16-letter word, which must fit a 320-point screen.
const MAX_TITLE_SCALE = 1.3;

/** The last two words, but never the first word. */
function getTitleHighlight(title: string): string {
  return title.split(' ').slice(1).slice(-2).join(' ');
}

function PlanOverview({ plan, days }: PlanWithDays): ReactElement {
  const displayName = useProfile().data?.displayName;
  const isSubscribed = useIsSubscribed();
  const isOnline = useIsOnline();
  const now = useServerNow();

  if (days.length === 0) {
    return (
      <StateView
        kind="empty"
        title="Your next plan isn’t ready yet"
        message="Your earlier days are safe in your journal."
      >
        <Button label="Check on it" onPress={() => router.navigate('/creating-plan')} />
      </StateView>
    );
  }
  return (
    <>
      <View>
        <AppText variant="handwriting">{formatPossessive(displayName, 'ten days')}</AppText>
        <Heading highlight={getTitleHighlight(plan.title)} maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {plan.title}
        </Heading>
      </View>
      {!isOnline && <Notice kind="offline" message="You’re offline. This is your saved plan." />}
      {plan.status === 'finished' && (
        <Button label="See your recap" onPress={() => router.navigate('/recap')} />
      )}
      {days.map((day) => (
        <DayCard key={day.id} plan={plan} day={day} isSubscribed={isSubscribed} now={now} />
      ))}
    </>
  );
}

export function PlanScreen(): ReactElement {
  const { data, status, retryQuery } = usePlanWithDays();

  return (
    <Screen header={<ScreenHeader leading="back" />}>
      {data ? (
        <PlanOverview {...data} />
      ) : (
        <PlanPlaceholder status={status} onRetry={retryQuery}>
          <Skeleton shape="line" width="35%" />
          <Skeleton shape="heading" width="85%" />
          {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
            <Skeleton key={index} />
          ))}
        </PlanPlaceholder>
      )}
    </Screen>
  );
}
