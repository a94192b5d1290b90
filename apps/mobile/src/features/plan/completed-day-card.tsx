import { getDayAccess } from '@tendril/domain/access';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { Heading } from '@/components/heading';
import { SPACING } from '@/constants/theme';
import { useIsSubscribed } from '@/features/account/profile-data';
import { useServerNow } from '@/features/account/server-clock';

import { AnimatedDayIllustration } from './animated-day-illustration';
import { describeUnlockTime } from './describe-unlock-time';
import type { PlanWithDays } from './use-plan-with-days';

const DAYS_PER_ROW = 5;
const ILLUSTRATION_TO_WINDOW_RATIO = 0.135;

export function CompletedDayCard({
  plan,
  days,
  dayNumber,
}: PlanWithDays & { dayNumber: number }): ReactElement {
  const isSubscribed = useIsSubscribed();
  const now = useServerNow();
  const illustrationSize = useWindowDimensions().width * ILLUSTRATION_TO_WINDOW_RATIO;
  const rowStartIndex = dayNumber > DAYS_PER_ROW ? DAYS_PER_ROW : 0;

  function describeNextDay(): string {
    const nextDay = days.find((day) => day.state !== 'completed');
    if (!nextDay) return 'All ten are in. Look at what you grew.';
    const name = `Day ${nextDay.dayNumber}`;
    const access = getDayAccess(plan, nextDay, isSubscribed);
    if (access === 'needsSubscription') return `${name} opens with a subscription. No\u00A0rush.`;
    if (access !== 'locked') return `${name} is ready when you are.`;
    return `${name} opens ${describeUnlockTime(plan, nextDay.dayNumber, now)}. No\u00A0rush.`;
  }

  return (
    <Card variant="ruled" style={styles.card}>
      <AppText variant="handwriting" align="center">
        You showed up today
      </AppText>
      <AnimatedDayIllustration dayNumber={dayNumber} />
      <View style={styles.labels}>
        <Heading highlight="planted" align="center">{`Day ${dayNumber}, planted`}</Heading>
        <AppText color="textMuted" align="center">
          {describeNextDay()}
        </AppText>
      </View>
      <View style={styles.illustrations}>
        {days.slice(rowStartIndex, rowStartIndex + DAYS_PER_ROW).map((day) => (
          <DayIllustration
            key={day.id}
            dayNumber={day.dayNumber}
            size={illustrationSize}
            isEmpty={day.state !== 'completed'}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
  labels: { gap: SPACING.xs },
  illustrations: { flexDirection: 'row', gap: SPACING.sm },
});
