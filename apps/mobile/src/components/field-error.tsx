import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/lib/use-announcement';

import { AppText } from './app-text';
import { Icon } from './icon';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <View accessible role="alert" style={styles.row}>
      <Icon name="error" color="danger" size="small" />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  message: { flex: 1 },
});
