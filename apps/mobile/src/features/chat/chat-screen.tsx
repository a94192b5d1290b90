import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppText } from '@/components/app-text';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsCompactLayout } from '@/constants/theme';
import { Composer } from '@/features/conversation/composer/composer';
import { SuggestionRow } from '@/features/conversation/composer/suggestion-row';
import { useComposer } from '@/features/conversation/composer/use-composer';
import { ASSISTANT_INDENT } from '@/features/conversation/list/bubble-styles';
import { ThreadView } from '@/features/conversation/thread-view';
import { useMemoryExtraction } from '@/features/conversation/use-memory-extraction';
import { useThread } from '@/features/conversation/use-thread';
import { ExerciseRow } from '@/features/exercises/exercise-row';
import { useIsOnline } from '@/lib/connectivity';

import { useMessageQuota } from './chat-data';
import { ChatGreeting } from './chat-greeting';
import { OfflineCard } from './offline-card';
import { useChatIntent } from './use-chat-intent';
import { useSuggestions } from './use-suggestions';

function formatRemainingCount(count: number): string {
  return `${count === 0 ? 'No' : count} free ${count === 1 ? 'message' : 'messages'} left today`;
}

export function ChatScreen(): ReactElement {
  const thread = useThread(FREE_CONVERSATION_ID);
  const { remainingCount, isLoading: isQuotaLoading } = useMessageQuota();
  const composer = useComposer(FREE_CONVERSATION_ID, { isQuotaUsedUp: remainingCount === 0 });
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

  const exerciseCard = suggestions?.exerciseId && (
    <View style={styles.exercise}>
      <ExerciseRow exerciseId={suggestions.exerciseId} isSuggestion />
    </View>
  );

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
          {composer.canSend && suggestions && remainingCount !== 0 && (
            <SuggestionRow labels={suggestions.followUps} onSelect={composer.sendChip} />
          )}
          <Composer composer={composer} inputRef={inputRef} />
          {composer.canSend && remainingCount !== null && (
            <AppText variant="caption" align="center">
              {formatRemainingCount(remainingCount)}
            </AppText>
          )}
        </>
      }
    >
      <ThreadView
        thread={thread}
        emptyState={<ChatGreeting composer={composer} />}
        trailing={isOnline ? exerciseCard : <OfflineCard />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ exercise: { paddingStart: ASSISTANT_INDENT } });
