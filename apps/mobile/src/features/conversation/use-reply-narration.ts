import { getReplyId } from '@tendril/domain/ids';
import type { Message } from '@tendril/domain/records';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';

import { useProfile } from '@/features/account/profile-data';
import { useIsAppLocked } from '@/features/app-lock/app-lock-store';
import type { QueryResult } from '@/lib/mirror/use-mirrored-query';
import { speakText, stopSpeaking } from '@/lib/speech';
import { useAppStateChange } from '@/lib/use-app-state-change';
import { useBlur } from '@/lib/use-blur';

import { getTurn } from './turn-store';

function isAnswerToRecording(reply: Message, messages: Message[]): boolean {
  return messages.some(
    ({ id, inputMode }) => getReplyId(id) === reply.id && inputMode === 'voice' && getTurn(id),
  );
}

/** Speaks the finished reply to a recording, and announces any other to the screen reader. */
export function useReplyNarration({ data: messages, isSynced }: QueryResult<Message[]>): void {
  const isVoiceEnabled = useProfile().data?.voiceEnabled;
  const isFocused = useIsFocused();
  const isLocked = useIsAppLocked();
  const knownReplyIds = useRef<Set<string> | null>(null);

  const narrateReplies = useEffectEvent((replies: Message[]) => {
    const isOnScreen = isFocused && !isLocked && AppState.currentState !== 'background';
    if (replies.length === 0 || !isOnScreen) return;
    const text = replies.map((reply) => reply.text).join(' ');
    const isSpoken =
      isVoiceEnabled && replies.some((reply) => isAnswerToRecording(reply, messages));
    if (isSpoken) void speakText(text);
    else AccessibilityInfo.announceForAccessibility(`Pip: ${text}`);
  });

  useEffect(() => {
    if (!isSynced) return;
    const replies = messages.filter(({ role, status }) => role !== 'user' && status === 'sent');
    const previousIds = knownReplyIds.current;
    knownReplyIds.current = new Set([...(previousIds ?? []), ...replies.map(({ id }) => id)]);
    if (previousIds) narrateReplies(replies.filter(({ id }) => !previousIds.has(id)).toReversed());
  }, [messages, isSynced]);

  useBlur(() => void stopSpeaking());
  useAppStateChange('background', () => {
    // A pending reply would otherwise be spoken when the user returns, wherever they are by then.
    for (const { id, status } of messages) {
      if (status === 'sending') knownReplyIds.current?.add(getReplyId(id));
    }
    void stopSpeaking();
  });
}
