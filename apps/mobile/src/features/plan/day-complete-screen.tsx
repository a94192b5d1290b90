import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SectionLabel } from '@/components/section-label';
import { Skeleton } from '@/components/skeleton';
import { StateView } from '@/components/state-view';
import { ReminderInvitation } from '@/features/reminders/reminder-invitation';
import { navigateHome } from '@/lib/navigate-home';

import { CompletedDayCard } from './completed-day-card';
import { useCurrentPlan, useSmallSteps } from './plan-data';
import { PlanPlaceholder } from './plan-placeholder';
import { usePlanWithDays } from './use-plan-with-days';

const SKELETON_CARD_HEIGHT = 420;

function DayCompleteContent({ dayNumber }: { dayNumber: number }): ReactElement {
  const { data, status, retryQuery } = usePlanWithDays();
  const day = data?.days.find((candidate) => candidate.dayNumber === dayNumber);
  const smallStep = useSmallSteps().data.find(({ dayId }) => dayId === day?.id);

  if (!data) {
    return (
      <PlanPlaceholder status={status} onRetry={retryQuery}>
        <Skeleton height={SKELETON_CARD_HEIGHT} />
        <Skeleton />
      </PlanPlaceholder>
    );
  }
  if (day?.state !== 'completed') {
    return (
      <StateView
        kind="empty"
        title="Not planted yet"
        message="A stamp appears here once you finish that day’s session."
      />
    );
  }
  return (
    <>
      <CompletedDayCard {...data} dayNumber={dayNumber} />
      {smallStep && (
        <Card>
          <View>
            <SectionLabel>Your small step</SectionLabel>
            <AppText>{smallStep.text}</AppText>
          </View>
        </Card>
      )}
      <ReminderInvitation />
    </>
  );
}

export function DayCompleteScreen(): ReactElement {
  const dayNumber = Number(useLocalSearchParams().dayNumber);
  const isPlanFinished = useCurrentPlan().data?.status === 'finished';

  return (
    <Screen
      header={<ScreenHeader leading="close" onLeadingPress={navigateHome} />}
      footer={
        isPlanFinished ? (
          <Button label="See your recap" onPress={() => router.replace('/recap')} />
        ) : (
          <Button label="Back to Home" onPress={navigateHome} />
        )
      }
    >
      <DayCompleteContent dayNumber={dayNumber} />
    </Screen>
  );
}
