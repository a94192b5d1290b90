import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { CompanionAvatar } from '@/components/companion-avatar';
import { Icon } from '@/components/icon';
import { SIZES, SPACING, useIsCompactLayout } from '@/constants/theme';

export function OfflineCard(): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Card
      variant="tinted"
      direction="row"
      style={styles.card}
      onPress={() => {
        router.navigate('/exercises');
      }}
    >
      {!isCompact && <CompanionAvatar size={SIZES.button} pose="sleeping" />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">Your words are saved</AppText>
        <AppText variant="caption">
          Exercises and crisis lines still work without a connection.
        </AppText>
      </View>
      <Icon name="chevronRight" color="textMuted" size="small" />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md }, texts: { flex: 1 } });
