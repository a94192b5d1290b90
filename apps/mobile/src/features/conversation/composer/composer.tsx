import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { BORDER_WIDTHS, createThemedStyles, RADII, SIZES, SPACING } from '@/constants/theme';
import { VoiceBar } from '@/features/voice/voice-bar';
import { useIsOnline } from '@/lib/connectivity';

import { useHasConsent } from '../consent/use-has-consent';
import { ConsentNotice } from './consent-notice';
import { MessageInput, type MessageInputProps } from './message-input';

export function Composer(inputProps: MessageInputProps): ReactElement {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasConsent = useHasConsent();
  const { voiceInput } = inputProps.composer;

  // A recording that the lost connection interrupted keeps its Retry.
  if (voiceInput.status !== 'idle') return <VoiceBar voiceInput={voiceInput} />;
  if (!isOnline) {
    return (
      <View accessible role="status" style={styles.offline}>
        <Icon name="offline" color="textMuted" />
        <AppText color="textMuted">You’re offline</AppText>
      </View>
    );
  }
  return hasConsent ? <MessageInput {...inputProps} /> : <ConsentNotice />;
}

const useStyles = createThemedStyles((colors) => ({
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.border,
    backgroundColor: colors.surfaceTinted,
  },
}));
