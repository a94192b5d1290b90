import type { InputMode } from '@tendril/domain/records';

import { useProfile } from '@/features/account/profile-data';
import { useVoiceInput, type VoiceInput } from '@/features/voice/use-voice-input';
import { useIsOnline } from '@/lib/connectivity';
import { deleteDraft, saveDraftText, selectDraftText, useDraftStore } from '@/lib/drafts';

import { useHasConsent } from '../consent/use-has-consent';
import { clearOutbox } from '../outbox';
import { useSendMessage } from '../use-send-message';

export interface ComposerControls {
  /** The draft is read where it is shown, so that typing does not render the thread again. */
  draftKey: string;
  voiceInput: VoiceInput;
  canSend: boolean;
  isScreening: boolean;
  formatMessage: (text: string) => string;
  sendDraft: () => void;
  /** Sends a chip's label and leaves the draft alone. */
  sendChip: (label: string) => void;
}

interface ComposerOptions {
  isQuotaUsedUp?: boolean;
  /** Builds the message from typed or spoken text. */
  formatMessage?: (text: string) => string;
  /** Called once a message that `formatMessage` built is in the thread. */
  onSend?: () => void;
}

function trimText(text: string): string {
  return text.trim();
}

function getDraftKey(conversationId: string): string {
  return `composer:${conversationId}`;
}

/** The key of the answer chips that are selected but not sent. */
export function getChipsDraftKey(conversationId: string): string {
  return `chips:${conversationId}`;
}

/** For a finished conversation, whose unsent text would otherwise stay on the phone unseen. */
export function discardUnsentText(conversationId: string): void {
  deleteDraft(getDraftKey(conversationId));
  deleteDraft(getChipsDraftKey(conversationId));
  clearOutbox(conversationId);
}

function getDraftText(draftKey: string): string {
  return selectDraftText(useDraftStore.getState(), draftKey);
}

export function useComposer(
  conversationId: string,
  { isQuotaUsedUp = false, formatMessage = trimText, onSend }: ComposerOptions = {},
): ComposerControls {
  const { sendMessage, isScreening } = useSendMessage(conversationId, isQuotaUsedUp);
  const isVoiceEnabled = useProfile().data?.voiceEnabled;
  const isOnline = useIsOnline();
  const canSend = useHasConsent() && isOnline;
  const draftKey = getDraftKey(conversationId);

  function sendFromDraft(text: string, inputMode: InputMode): void {
    // Only `text` leaves the draft: the user may have typed more while it was being screened.
    const onAccept = (): void => {
      saveDraftText(draftKey, getDraftText(draftKey).replace(text, '').trim());
      onSend?.();
    };
    sendMessage({ text: formatMessage(text), inputMode, onAccept });
  }

  // A transcript always passes through the draft, where it stays if the message is refused.
  const voiceInput = useVoiceInput((transcript) => {
    saveDraftText(draftKey, `${getDraftText(draftKey)} ${transcript}`.trimStart());
    if (isVoiceEnabled && canSend) sendFromDraft(transcript, 'voice');
  });

  return {
    draftKey,
    voiceInput,
    canSend,
    isScreening,
    formatMessage,
    sendDraft: () => {
      sendFromDraft(getDraftText(draftKey), 'text');
    },
    sendChip: (label) => {
      sendMessage({ text: label, inputMode: 'text' });
    },
  };
}
