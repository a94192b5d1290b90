import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, ReduceMotion, useReducedMotion, ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { Touchable } from '@/components/touchable';
import { GUTTER, SPACING } from '@/constants/theme';
import type { DayItem } from '@/features/journal/journal-items';
import { openDayPage } from '@/features/journal/open-day-page';

/** Start and end indexes of rows of three, four and three. */
const ROW_RANGES = [
  [0, 3],
  [3, 7],
  [7, 10],
];
const MAX_COLUMN_COUNT = 4;
const MAX_SIDE_LENGTH = 96;
const STAGGER_MS = 70;

interface IllustrationGridProps {
  dayItems: DayItem[];
  caption: string;
}

/** The illustrations of a finished plan. Each opens its day's journal page. */
export function IllustrationGrid({ dayItems, caption }: IllustrationGridProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const contentWidth = useWindowDimensions().width - 2 * (GUTTER + SPACING.lg);
  const sideLength = Math.min(MAX_SIDE_LENGTH, contentWidth / MAX_COLUMN_COUNT - SPACING.sm);

  return (
    <Card variant="ruled" style={styles.card}>
      {ROW_RANGES.map(([startIndex, endIndex]) => (
        <View key={startIndex} style={styles.row}>
          {dayItems.slice(startIndex, endIndex).map(({ day }) => (
            <Animated.View
              key={day.id}
              entering={
                isMotionReduced
                  ? FadeIn.reduceMotion(ReduceMotion.Never)
                  : ZoomIn.delay(day.dayNumber * STAGGER_MS)
              }
            >
              <Touchable
                aria-label={`Day ${day.dayNumber}: ${day.title}`}
                onPress={() => openDayPage(day.id)}
              >
                <DayIllustration dayNumber={day.dayNumber} size={sideLength} />
              </Touchable>
            </Animated.View>
          ))}
        </View>
      ))}
      <AppText variant="caption" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xl },
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
});
