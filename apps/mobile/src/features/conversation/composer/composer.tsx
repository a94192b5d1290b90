import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { MAX_BAR_FONT_SCALE } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';

import { useHasConsent } from '../consent/use-has-consent';
import { ComposerFrame } from './composer-frame';
import { ConsentNotice } from './consent-notice';
import { MessageInput, type MessageInputProps } from './message-input';
import { VoiceBar } from './voice-bar';

export function Composer(inputProps: MessageInputProps): ReactElement {
  const isOnline = useIsOnline();
  const hasConsent = useHasConsent();
  const { voiceInput } = inputProps.composer;

  // A recording that the lost connection interrupted keeps its Retry.
  if (voiceInput.status !== 'idle') return <VoiceBar voiceInput={voiceInput} />;
  if (!isOnline) {
    return (
      <ComposerFrame accessible role="status" state="disabled">
        <Icon name="offline" color="textMuted" />
        <AppText color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          You’re offline
        </AppText>
      </ComposerFrame>
    );
  }
  return hasConsent ? <MessageInput {...inputProps} /> : <ConsentNotice />;
}
