import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/theme';

import { useAssistantIndent, useBubbleStyles } from './bubble-styles';

export function UserBubble({ text }: { text: string }): ReactElement {
  const styles = useBubbleStyles();
  const indent = useAssistantIndent();
  return (
    <View style={{ paddingStart: indent + SPACING.xl }}>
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
