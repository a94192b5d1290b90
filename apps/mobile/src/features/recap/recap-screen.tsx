import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Heading } from '@/components/heading';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { StateView } from '@/components/state-view';
import { useIsSubscribed } from '@/features/account/profile-data';
import { useJournalRecords } from '@/features/journal/journal-data';
import { buildDayItems, type DayItem } from '@/features/journal/journal-items';
import { JournalStatusScreen } from '@/features/journal/journal-status-screen';
import { MoodChart } from '@/features/mood/mood-chart';
import { formatDate } from '@/lib/format-date';

import { IllustrationGrid } from './illustration-grid';
import { RecapReflections } from './recap-reflections';
import { RecapSteps } from './recap-steps';

function formatDateRange(dayItems: DayItem[]): string {
  const boundaryItems = [...dayItems.slice(0, 1), ...dayItems.slice(-1)];
  return boundaryItems.map((item) => formatDate(item.date, 'long')).join(' to ');
}

/** Shows the plan of the `planId` parameter, or else the newest finished plan. */
export function RecapScreen(): ReactElement {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const { data: records, status, retryQuery } = useJournalRecords();
  const isSubscribed = useIsSubscribed();
  const plan = records.plans.find(
    (item) => item.status === 'finished' && (!planId || item.id === planId),
  );
  const dayItems = buildDayItems(records).filter((item) => item.day.planId === plan?.id);

  if (status !== 'ready' && dayItems.length < PLAN_DAY_COUNT) {
    return <JournalStatusScreen status={status} onRetry={retryQuery} />;
  }
  if (!plan) {
    return (
      <Screen header={<ScreenHeader leading="back" />}>
        <StateView
          kind="empty"
          title="Still growing"
          message="After Day 10, this is where you’ll see all your stamps, your steps and your own words."
        >
          <Button label="See your plan" onPress={() => router.replace('/plan')} />
        </StateView>
      </Screen>
    );
  }

  const isNewestPlan = plan === records.plans[0];
  return (
    <Screen
      header={<ScreenHeader leading="back" />}
      footer={
        isNewestPlan && (
          <Button
            label="Plan my next ten days"
            onPress={() => router.navigate(isSubscribed ? '/check-in' : '/paywall')}
          />
        )
      }
    >
      <View>
        <AppText variant="handwriting">Ten days, ten stamps</AppText>
        <Heading highlight="you grew">Look what you grew</Heading>
        <AppText color="textMuted">{plan.title}</AppText>
      </View>
      <IllustrationGrid dayItems={dayItems} caption={formatDateRange(dayItems)} />
      <MoodChart sessions={dayItems} />
      <RecapReflections dayItems={dayItems} />
      <RecapSteps dayItems={dayItems} />
    </Screen>
  );
}
