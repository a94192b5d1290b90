import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { GUTTER, SIZES, SPACING, useColors } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';

import type { MessageHistory } from '../use-message-history';

/** Heads the list while older messages exist. */
export function HistoryStatus({ history }: { history: MessageHistory }): ReactElement {
  const colors = useColors();
  const isOnline = useIsOnline();
  const isLoading = history.status === 'loading';
  return (
    <View style={styles.container}>
      {!isOnline && (
        <AppText variant="caption" align="center">
          Earlier messages need a connection.
        </AppText>
      )}
      {isOnline && isLoading && (
        <ActivityIndicator aria-label="Loading earlier messages" color={colors.primary} />
      )}
      {isOnline && !isLoading && (
        <Button
          label="Load earlier messages"
          variant="plain"
          size="small"
          onPress={history.loadOlderPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    marginBottom: SPACING.sm,
    paddingHorizontal: GUTTER,
  },
});
