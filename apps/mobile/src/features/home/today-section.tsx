import type { ReactElement } from 'react';

import { Heading } from '@/components/heading';
import { useIsSubscribed } from '@/features/account/profile-data';
import { useServerNow } from '@/features/account/server-clock';
import { useSmallSteps } from '@/features/plan/plan-data';
import type { PlanWithDays } from '@/features/plan/use-plan-with-days';

import { DayStrip } from './day-strip';
import { getHomeContent } from './home-content';
import { getHomeState, hasSkippedDay } from './home-state';
import { EmptySmallStepCard, SmallStepCard } from './small-step-card';
import { TodayCard } from './today-card';

// The model's intention can hold a 16-letter word, which must fit a 320-point screen.
const MAX_HEADING_SCALE = 1.5;

export function TodaySection({ plan, days }: PlanWithDays): ReactElement {
  const isSubscribed = useIsSubscribed();
  const now = useServerNow();
  const [latestStep] = useSmallSteps().data;
  const state = getHomeState({ plan, days }, isSubscribed, now);
  const isReturning = hasSkippedDay({ plan, days }, now);
  const { heading, highlight, card } = getHomeContent(state, isReturning);

  return (
    <>
      <Heading variant="headline" highlight={highlight} maxFontSizeMultiplier={MAX_HEADING_SCALE}>
        {heading}
      </Heading>
      {days.length > 0 && <DayStrip days={days} />}
      <TodayCard {...card} />
      {latestStep && <SmallStepCard step={latestStep} showsFollowUp={isReturning} />}
      {!latestStep && plan.completedDayCount === 0 && <EmptySmallStepCard />}
    </>
  );
}
