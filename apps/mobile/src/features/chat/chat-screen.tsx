import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { AppText } from '@/components/app-text';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { MAX_BAR_FONT_SCALE, useIsCompactLayout } from '@/constants/theme';
import { Composer } from '@/features/conversation/composer/composer';
import { SuggestionRow } from '@/features/conversation/composer/suggestion-row';
import { useComposer } from '@/features/conversation/composer/use-composer';
import { AssistantIndent } from '@/features/conversation/list/assistant-row';
import { ThreadView } from '@/features/conversation/thread-view';
import { useMemoryExtraction } from '@/features/conversation/use-memory-extraction';
import { useThread } from '@/features/conversation/use-thread';
import { ExerciseRow } from '@/features/exercises/exercise-row';
import { useIsOnline } from '@/lib/connectivity';

import { useMessageQuota } from './chat-data';
import { ChatGreeting } from './chat-greeting';
import { PauseCard } from './pause-card';
import { hasRecentCrisis } from './recent-crisis';
import { useChatIntent } from './use-chat-intent';
import { useSuggestions } from './use-suggestions';

function formatRemainingCount(count: number): string {
  return `${count === 0 ? 'No' : count} free ${count === 1 ? 'message' : 'messages'} left today`;
}

export function ChatScreen(): ReactElement {
  const thread = useThread(FREE_CONVERSATION_ID);
  const { remainingCount, isLoading: isQuotaLoading } = useMessageQuota();
  const isQuotaUsedUp = remainingCount === 0;
  const composer = useComposer(FREE_CONVERSATION_ID, { isQuotaUsedUp });
  const suggestions = useSuggestions(thread);
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const inputRef = useRef<TextInput>(null);
  useMemoryExtraction(FREE_CONVERSATION_ID);

  useChatIntent(!isQuotaLoading, (intent) => {
    if (!composer.canSend) return;
    if (intent.action === 'send') composer.sendChip(intent.text);
    else if (intent.action === 'record') composer.voiceInput.startRecording();
    else inputRef.current?.focus();
  });

  // A user in crisis is neither shown a count that runs down nor told to return tomorrow.
  const isAfterCrisis = hasRecentCrisis(thread.latestPage.data);
  const isCountShown = composer.canSend && (isQuotaUsedUp || !isAfterCrisis);

  function getTrailingCard(): ReactNode {
    if (!isOnline) return <PauseCard reason="offline" />;
    if (suggestions?.exerciseId) {
      return (
        <AssistantIndent>
          <ExerciseRow exerciseId={suggestions.exerciseId} isSuggestion />
        </AssistantIndent>
      );
    }
    const isPaused = isQuotaUsedUp && !isAfterCrisis && !thread.isReplyPending;
    return isPaused && <PauseCard reason="quota" />;
  }

  return (
    <Screen
      isTab
      scroll={false}
      header={
        <ScreenHeader
          leading="avatar"
          avatarPose={composer.canSend ? 'idle' : 'sleeping'}
          title="Pip"
          subtitle={isCompact ? 'AI companion' : 'AI companion, not a person'}
        />
      }
      footer={
        <>
          {composer.canSend && suggestions && !isQuotaUsedUp && (
            <SuggestionRow labels={suggestions.followUps} onSelect={composer.sendChip} />
          )}
          <Composer composer={composer} inputRef={inputRef} />
          {isCountShown && remainingCount !== null && (
            <AppText variant="caption" align="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {formatRemainingCount(remainingCount)}
            </AppText>
          )}
        </>
      }
    >
      <ThreadView
        thread={thread}
        emptyState={<ChatGreeting composer={composer} />}
        trailing={getTrailingCard()}
      />
    </Screen>
  );
}
