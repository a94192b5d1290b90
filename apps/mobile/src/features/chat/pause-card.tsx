import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Icon } from '@/components/icon';
import { SIZES, SPACING, useIsCompactLayout } from '@/constants/theme';

const TEXTS = {
  offline: {
    title: 'Your words are saved',
    message: 'Exercises and crisis lines still work without a connection.',
  },
  quota: {
    title: 'Let’s talk more tomorrow',
    message: 'Exercises and crisis lines are always free, day or night.',
  },
};

/** Ends the thread while the chat cannot continue, and opens the exercises. */
export function PauseCard({ reason }: { reason: keyof typeof TEXTS }): ReactElement {
  const isCompact = useIsCompactLayout();
  const { title, message } = TEXTS[reason];
  return (
    <Card
      variant="tinted"
      direction="row"
      accessibilityHint="Opens the exercises"
      style={styles.card}
      onPress={() => {
        router.navigate('/exercises');
      }}
    >
      {!isCompact && <CompanionAvatar size={SIZES.button} pose="sleeping" />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
      </View>
      <Icon name="chevronRight" color="textMuted" size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md }, texts: { flex: 1 } });
