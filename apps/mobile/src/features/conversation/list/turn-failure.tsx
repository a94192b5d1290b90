import type { Message } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Icon } from '@/components/icon';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';
import { useAnnouncement } from '@/lib/use-announcement';

import { useConversation } from '../conversation-data';
import { useTurnStore } from '../turn-store';
import { useTurns } from '../use-turns';

interface TurnFailureProps {
  conversationId: string;
  message: Message;
}

export function TurnFailure({ conversationId, message }: TurnFailureProps): ReactElement {
  const { retryTurn } = useTurns(conversationId);
  const turn = useTurnStore((turns) => turns[message.id]);
  const isReadOnly = useConversation(conversationId).data?.stage === 'done';
  const isOnline = useIsOnline();
  const explanation = turn?.refusalMessage ?? 'Not sent';
  useAnnouncement(turn ? explanation : null);
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <Icon name="error" color="danger" size="small" />
        <AppText variant="caption" style={styles.explanation}>
          {explanation}
        </AppText>
      </View>
      {!isReadOnly && (
        <Button
          label="Retry"
          icon="retry"
          variant="surface"
          size="small"
          disabled={!isOnline}
          onPress={() => {
            retryTurn(message);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
  },
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  explanation: { flexShrink: 1 },
});
