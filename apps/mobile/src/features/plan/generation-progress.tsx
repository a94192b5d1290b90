import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Heading } from '@/components/heading';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

import { GrowingSprout } from './growing-sprout';

const TITLE = 'Creating your plan';

export function GenerationProgress(): ReactElement {
  useAnnouncement(TITLE);

  return (
    <Card variant="ruled" aria-busy style={styles.card}>
      <AppText variant="handwriting" align="center">
        Something is taking root
      </AppText>
      <GrowingSprout />
      <Heading highlight="plan" align="center">
        {TITLE}
      </Heading>
      <AppText color="textMuted" align="center">
        Pip is turning what you shared into ten small days. Time for one slow breath.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});
