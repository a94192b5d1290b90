import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { SPACING } from '@/constants/theme';

interface QuestionsOpeningProps {
  caption: string;
  /** Leaves room for several lines of chips. */
  isShort: boolean;
}

/** Fills the space above the first question, and scrolls away as the thread grows. */
export function QuestionsOpening({ caption, isShort }: QuestionsOpeningProps): ReactElement {
  return (
    <Card variant="ruled" style={[styles.card, !isShort && styles.tall]}>
      <CompanionAvatar size={isShort ? 'medium' : 'xlarge'} pose="happy" />
      <AppText variant="handwriting" align="center">
        {caption}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  tall: { paddingVertical: SPACING.xxl },
});
