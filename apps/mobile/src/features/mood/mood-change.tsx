import type { MoodPhase, MoodValue } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SPACING, useIsLargeTextLayout } from '@/constants/theme';

import { MoodFace } from './mood-face';
import { describeSessionMood, isRated, MOOD_LABELS, type SessionMood } from './session-mood';

const FACE_SIZE = 36;

function Rating({ phase, value }: { phase: MoodPhase; value: MoodValue }): ReactElement {
  const isLargeText = useIsLargeTextLayout();

  return (
    <View style={[styles.rating, isLargeText && styles.stacked]}>
      <MoodFace value={value} size={FACE_SIZE} />
      <View style={isLargeText && styles.stacked}>
        <AppText variant="labelSmall">{MOOD_LABELS[value]}</AppText>
        <AppText variant="caption">{phase}</AppText>
      </View>
    </View>
  );
}

/** The faces of one session. Renders nothing when it has no rating. */
export function MoodChange({ mood }: { mood: SessionMood }): ReactElement | null {
  if (!isRated(mood)) return null;

  return (
    <View
      accessible
      role="img"
      aria-label={`You felt ${describeSessionMood(mood)}`}
      style={styles.row}
    >
      {mood.before && <Rating phase="before" value={mood.before} />}
      {mood.before && mood.after && <Icon name="arrowRight" color="textMuted" size="small" />}
      {mood.after && <Rating phase="after" value={mood.after} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  rating: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stacked: { flexDirection: 'column', alignItems: 'center' },
});
