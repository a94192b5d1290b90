import type { PlanDay } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { Heading } from '@/components/heading';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';
import { MoodPicker } from '@/features/mood/mood-picker';

interface SessionOpeningProps {
  day: PlanDay;
  /** False while the mood question is pinned above the list. */
  hasMoodPicker: boolean;
}

/** Heads the thread while the prompts are answered. */
export function SessionOpening({ day, hasMoodPicker }: SessionOpeningProps): ReactElement {
  const isLargeText = useIsLargeTextLayout();
  return (
    <View style={styles.cards}>
      <Card variant="ruled" direction="row">
        {!isLargeText && <DayIllustration dayNumber={day.dayNumber} />}
        <View style={styles.texts}>
          <AppText variant="handwriting">take your time</AppText>
          <Heading variant="title">{`Today, let’s ${day.intention}.`}</Heading>
        </View>
      </Card>
      {hasMoodPicker && <MoodPicker dayId={day.id} phase="before" />}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACING.md }, texts: { flex: 1 } });
