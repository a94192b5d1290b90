import { PLAN_DAY_COUNT } from '@tendril/domain/limits';
import type { MoodPhase, PlanDay } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { MAX_BAR_FONT_SCALE, SPACING, useIsCompactLayout } from '@/constants/theme';

import { AXIS_WIDTH, MoodMarker, MoodPlot } from './mood-plot';
import { describeSessionMood, isRated, summarizeMoods, type SessionMood } from './session-mood';

/** With more columns than this, "Day 3" is shortened to "3". */
const MAX_WIDE_COLUMN_COUNTS = { regular: 6, compact: 3 };
const LEGEND_MARKER_RADIUS = 5;

interface MoodChartProps {
  /** The oldest first. The chart shows the last ten that have a rating. */
  sessions: { day: Pick<PlanDay, 'id' | 'dayNumber'>; mood: SessionMood }[];
}

function LegendItem({ phase, label }: { phase: MoodPhase; label: string }): ReactElement {
  return (
    <View style={styles.legendItem}>
      <Svg width={SPACING.md} height={SPACING.md}>
        <MoodMarker phase={phase} x="50%" y="50%" radius={LEGEND_MARKER_RADIUS} />
      </Svg>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

/** Renders nothing until a session has a rating. */
export function MoodChart({ sessions }: MoodChartProps): ReactElement | null {
  const layout = useIsCompactLayout() ? 'compact' : 'regular';
  const columns = sessions.filter(({ mood }) => isRated(mood)).slice(-PLAN_DAY_COUNT);
  if (columns.length === 0) return null;

  const moods = columns.map(({ mood }) => mood);
  const summary = summarizeMoods(moods);
  const labelPrefix = columns.length > MAX_WIDE_COLUMN_COUNTS[layout] ? '' : 'Day ';
  const description = columns
    .map(({ day, mood }) => `Day ${day.dayNumber}: ${describeSessionMood(mood)}.`)
    .join(' ');

  return (
    <Card>
      <View>
        <AppText role="heading" variant="bodyStrong">
          How you felt
        </AppText>
        <View aria-hidden style={styles.legend}>
          <LegendItem phase="before" label="before and" />
          <LegendItem phase="after" label="after each session" />
        </View>
      </View>
      <View accessible role="img" aria-label={description}>
        <MoodPlot moods={moods} />
        <View style={styles.labels}>
          {columns.map(({ day }) => (
            <AppText
              key={day.id}
              variant="caption"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.label}
            >
              {labelPrefix}
              {day.dayNumber}
            </AppText>
          ))}
        </View>
      </View>
      {summary ? <AppText variant="captionStrong">{summary}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  labels: { flexDirection: 'row', marginStart: AXIS_WIDTH, marginTop: SPACING.xs },
  label: { flex: 1 },
});
