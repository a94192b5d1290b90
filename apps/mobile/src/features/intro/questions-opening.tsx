import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { SPACING } from '@/constants/theme';

/** Fills the space above the first question, and scrolls away as the thread grows. */
export function QuestionsOpening({ caption }: { caption: string }): ReactElement {
  return (
    <Card variant="ruled" style={styles.card}>
      <CompanionAvatar size="xlarge" pose="happy" />
      <AppText variant="handwriting" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', paddingVertical: SPACING.xxl } });
