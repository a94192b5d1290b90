import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { SPACING, useIsCompactLayout, useIsLargeTextLayout } from '@/constants/theme';

import type { TodayCardContent } from './home-content';

// The model's title can hold a 16-letter word, which must fit the card on a 320-point screen.
const MAX_TITLE_SCALE = 1.65;

export function TodayCard({
  dayNumber,
  label,
  title,
  caption,
  action,
}: TodayCardContent): ReactElement {
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();

  return (
    <Card variant="featured" style={styles.card}>
      <View style={styles.summary}>
        {!isLargeText && (
          <DayIllustration dayNumber={dayNumber} size={isCompact ? 'medium' : 'large'} />
        )}
        <View style={styles.labels}>
          <AppText variant="handwriting">{label}</AppText>
          <AppText
            role="heading"
            variant={isCompact ? 'quote' : 'title'}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
      </View>
      <Button
        label={action.label}
        variant={action.variant}
        onPress={() => router.navigate(action.href)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  labels: { flex: 1 },
});
