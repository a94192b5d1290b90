import type { PlanDay } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { Heading } from '@/components/heading';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';
import { useSmallSteps } from '@/features/plan/plan-data';

/** Ends the read-only thread of a completed day. */
export function CompletedCard({ day }: { day: PlanDay }): ReactElement {
  const smallStep = useSmallSteps().data.find(({ dayId }) => dayId === day.id);
  const isLargeText = useIsLargeTextLayout();
  return (
    <Card variant="tinted" direction="row">
      {!isLargeText && <DayIllustration dayNumber={day.dayNumber} />}
      <View style={styles.texts}>
        <Heading variant="title" highlight="planted">{`Day ${day.dayNumber}, planted`}</Heading>
        {smallStep && <AppText color="textMuted">{`Your small step: ${smallStep.text}`}</AppText>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1, gap: SPACING.xs } });
