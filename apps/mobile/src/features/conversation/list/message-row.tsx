import type { Message } from '@tendril/domain/records';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SPACING } from '@/constants/theme';
import { openCrisisSheet } from '@/features/crisis/open-crisis-sheet';

import type { ThreadRow } from '../thread-rows';
import { AssistantBubble } from './assistant-bubble';
import { AssistantIndent } from './assistant-row';
import { DaySeparator } from './day-separator';
import { TurnFailure } from './turn-failure';
import { TypingIndicator } from './typing-indicator';
import { UserBubble } from './user-bubble';

interface MessageRowProps extends ThreadRow {
  conversationId: string;
  onSelectReply: (reply: Message) => void;
}

// The list creates a new element for every row on each chunk, which React Compiler cannot prevent.
export const MessageRow = memo(function MessageRow({
  kind,
  message,
  conversationId,
  onSelectReply,
}: MessageRowProps): ReactElement {
  switch (kind) {
    case 'message':
      return message.role === 'user' ? (
        <UserBubble text={message.text} />
      ) : (
        <AssistantBubble message={message} onSelect={onSelectReply} />
      );
    case 'daySeparator':
      return <DaySeparator date={message.createdAt} />;
    case 'aiNotice':
      return (
        <AppText variant="caption" align="center" style={styles.notice}>
          Pip is an AI, not a person or a therapist, and can get things wrong.
        </AppText>
      );
    case 'typing':
      return <TypingIndicator />;
    case 'failure':
      return <TurnFailure conversationId={conversationId} message={message} />;
    case 'crisisHelp':
      return (
        <AssistantIndent>
          <Button
            label="Talk to a person now"
            icon="phone"
            variant="dangerTinted"
            size="small"
            style={styles.crisisHelp}
            onPress={() => {
              openCrisisSheet(message.crisisCategory);
            }}
          />
        </AssistantIndent>
      );
  }
});

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.xxl },
  crisisHelp: { alignSelf: 'flex-start' },
});
