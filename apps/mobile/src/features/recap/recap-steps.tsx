import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { SectionLabel } from '@/components/section-label';
import { SPACING } from '@/constants/theme';
import { listDoneSteps, type DayItem } from '@/features/journal/journal-items';
import { formatCount } from '@/features/journal/journal-labels';
import { SmallStepLine } from '@/features/journal/small-step-line';

/** Lists only the steps that are done, and renders nothing when there is none. */
export function RecapSteps({ dayItems }: { dayItems: DayItem[] }): ReactElement | null {
  const doneSteps = listDoneSteps(dayItems);
  if (doneSteps.length === 0) return null;

  return (
    <>
      <SectionLabel>What you did</SectionLabel>
      <Card style={styles.card}>
        <AppText variant="bodyStrong">{formatCount(doneSteps.length, 'small step')} taken</AppText>
        {doneSteps.map((step) => (
          <SmallStepLine key={step.id} step={step} variant="body" />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
