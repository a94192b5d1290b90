import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Message } from '@tendril/domain/records';
import { useIsFocused } from 'expo-router';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ListCell } from '@/components/list-cell';
import { BORDER_WIDTHS, createThemedStyles, GUTTER, SPACING } from '@/constants/theme';

import type { ThreadRow } from '../thread-rows';
import { getTurn } from '../turn-store';
import type { Thread } from '../use-thread';
import { HistoryStatus } from './history-status';
import { ListControls } from './list-controls';
import { MessageRow } from './message-row';
import { ReplyMenu } from './reply-menu';
import { useScrollFollowing } from './use-scroll-following';

// The trailing content is an item, because FlashList's bottom alignment ignores its footer.
type ListItem = ThreadRow | { kind: 'trailing'; content: ReactNode };

const START_AT_BOTTOM = { startRenderingFromBottom: true };

function getItemKey(item: ListItem): string {
  return item.kind === 'trailing' ? item.kind : `${item.kind}:${item.message.id}`;
}

function getItemType(item: ListItem): string {
  return item.kind === 'message' ? item.message.role : item.kind;
}

export interface MessageListProps {
  thread: Thread;
  /** Scrolls with the thread, above its first message. */
  leading?: ReactNode;
  /** Scrolls with the thread, below its last message. */
  trailing?: ReactNode;
}

export function MessageList({ thread, leading, trailing }: MessageListProps): ReactElement {
  const { conversationId, rows, history } = thread;
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [selectedReply, setSelectedReply] = useState<Message | null>(null);
  const { isFollowing, handleScroll, handleResize, resumeFollowing } = useScrollFollowing(() => {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  });

  // `leading` replaces the first date, which would push it out of view on a small phone.
  const listRows = leading && rows[0]?.kind === 'daySeparator' ? rows.slice(1) : rows;
  const lastUserMessageId = rows.findLast((row) => row.message.role === 'user')?.message.id;
  const showSentMessage = useEffectEvent(resumeFollowing);
  useEffect(() => {
    if (lastUserMessageId && getTurn(lastUserMessageId)) showSentMessage();
  }, [lastUserMessageId]);

  return (
    <View style={[styles.container, !isFollowing && styles.scrolledUp]}>
      <FlashList<ListItem>
        CellRendererComponent={ListCell}
        // A new width, as on a foldable, changes each row's height. The list restarts at its end.
        key={width}
        ref={listRef}
        data={trailing ? [...listRows, { kind: 'trailing', content: trailing }] : listRows}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={({ item }) => (
          <View style={[styles.item, item.kind === 'daySeparator' && styles.separatorItem]}>
            {item.kind === 'trailing' ? (
              item.content
            ) : (
              <MessageRow
                {...item}
                conversationId={conversationId}
                onSelectReply={setSelectedReply}
              />
            )}
          </View>
        )}
        ListHeaderComponent={
          history.status === 'complete' ? (
            <View style={styles.item}>{leading}</View>
          ) : (
            <HistoryStatus history={history} />
          )
        }
        maintainVisibleContentPosition={START_AT_BOTTOM}
        // A covered list can measure as empty, which would load every page.
        onStartReached={isFocused ? history.loadOlderPage : undefined}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        onLayout={handleResize}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      <ListControls isFollowing={isFollowing} onResumeFollowing={resumeFollowing} />
      {selectedReply && (
        <ReplyMenu
          conversationId={conversationId}
          reply={selectedReply}
          onClose={() => {
            setSelectedReply(null);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    borderTopWidth: BORDER_WIDTHS.thin,
    borderBottomWidth: BORDER_WIDTHS.thin,
    borderTopColor: colors.border,
    borderBottomColor: colors.background,
  },
  scrolledUp: { borderBottomColor: colors.border },
  item: {
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs + SPACING.xxs,
  },
  separatorItem: { paddingTop: SPACING.lg, paddingBottom: 0 },
}));
