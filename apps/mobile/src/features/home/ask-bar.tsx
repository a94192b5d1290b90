import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { MAX_BAR_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { useOpenChat } from '@/features/chat/use-open-chat';
import { useIsMicrophoneAvailable } from '@/features/voice/use-microphone-permission';

export function AskBar(): ReactElement {
  const openChat = useOpenChat();
  const isMicrophoneAvailable = useIsMicrophoneAvailable();

  return (
    <View style={styles.row}>
      <Card
        aria-label="Talk to Pip"
        direction="row"
        onPress={() => openChat({ action: 'type' })}
        style={styles.field}
      >
        <Icon name="sparkles" />
        <AppText color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Talk to Pip
        </AppText>
      </Card>
      {isMicrophoneAvailable && (
        <IconButton
          icon="microphone"
          label="Speak to Pip"
          variant="primary"
          onPress={() => openChat({ action: 'record' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  field: { flex: 1, gap: SPACING.sm, minHeight: SIZES.touchTarget, paddingVertical: SPACING.xs },
});
