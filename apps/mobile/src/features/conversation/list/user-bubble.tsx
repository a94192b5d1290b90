import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';

import { useBubbleStyles } from './bubble-styles';

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useBubbleStyles();
  return (
    <View style={styles.userRow}>
      <View
        accessible
        role="group"
        aria-label={`You: ${text}`}
        style={[styles.bubble, styles.user]}
      >
        <AppText color="onPrimary" selectable>
          {text}
        </AppText>
      </View>
    </View>
  );
}
