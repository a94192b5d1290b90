import { warmUpCrisisDetector } from '@tendril/domain/safety/detect-crisis';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER } from '@/constants/theme';

import { ConversationPlaceholder } from './conversation-placeholder';
import { MessageList, type MessageListProps } from './list/message-list';
import { useCrisisFlag } from './use-crisis-flag';
import { useReplyNarration } from './use-reply-narration';

interface ThreadViewProps extends MessageListProps {
  /** Shown when the conversation is known to have no messages. */
  emptyState: ReactNode;
}

/** The body of every conversation screen. */
export function ThreadView({ emptyState, ...listProps }: ThreadViewProps): ReactElement {
  const { latestPage, rows } = listProps.thread;
  useEffect(warmUpCrisisDetector, []);
  useCrisisFlag(latestPage.data);
  useReplyNarration(latestPage);

  if (rows.length > 0) return <MessageList {...listProps} />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {latestPage.status === 'ready' ? (
        emptyState
      ) : (
        <ConversationPlaceholder status={latestPage.status} onRetry={latestPage.retryQuery} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: GUTTER } });
