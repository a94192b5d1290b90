import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { SPACING, useIsCompactLayout } from '@/constants/theme';

import type { TodayCardContent } from './home-content';

export function TodayCard({
  dayNumber,
  label,
  title,
  caption,
  action,
}: TodayCardContent): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <Card variant="featured" style={styles.card}>
      <View style={styles.summary}>
        <DayIllustration dayNumber={dayNumber} size={isCompact ? 'medium' : 'large'} />
        <View style={styles.labels}>
          <AppText variant="handwriting">{label}</AppText>
          <AppText role="heading" variant={isCompact ? 'quote' : 'title'}>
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
