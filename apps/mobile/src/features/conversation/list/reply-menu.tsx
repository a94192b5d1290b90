import { REPORT_REASONS, type Message, type ReportReason } from '@tendril/domain/records';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SheetAction } from '@/components/action-sheet';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Overlay } from '@/components/overlay';
import { showToast } from '@/components/toast';
import { speakText } from '@/lib/speech';

import { reportReply } from '../conversation-data';

const REASON_LABELS: Record<ReportReason, string> = {
  harmful: 'It felt hurtful or unsafe',
  medicalAdvice: 'It gave medical advice',
  untrue: 'It isn’t true',
  unhelpful: 'It didn’t help',
};

interface ReplyMenuProps {
  conversationId: string;
  reply: Message;
  onClose: () => void;
}

/** Both steps share one overlay, because iOS cannot present a modal while it dismisses another. */
export function ReplyMenu({ conversationId, reply, onClose }: ReplyMenuProps): ReactElement {
  const [isReporting, setIsReporting] = useState(false);

  async function copyReply(): Promise<void> {
    const isCopied = await setStringAsync(reply.text);
    onClose();
    showToast(isCopied ? 'Copied' : 'That couldn’t be copied.');
  }

  function readReplyAloud(): Promise<void> {
    onClose();
    return speakText(reply.text);
  }

  function startReport(): void {
    setIsReporting(true);
  }

  const replyActions: SheetAction[] = [
    { label: 'Copy', icon: 'copy', onPress: copyReply },
    { label: 'Read aloud', icon: 'speaker', onPress: readReplyAloud },
    { label: 'Report', icon: 'flag', onPress: startReport },
  ];
  const reasonActions = REPORT_REASONS.map((reason) => ({
    label: REASON_LABELS[reason],
    onPress: (): void => {
      reportReply({ id: reply.id, conversationId, reason, createdAt: new Date() });
      onClose();
      showToast('Reported. Thank you for telling us.');
    },
  }));

  return (
    <Overlay visible title={isReporting ? 'What was wrong?' : 'Pip’s reply'} onClose={onClose}>
      <View>
        {(isReporting ? reasonActions : replyActions).map((action) => (
          <ListRow key={action.label} {...action} trailing={isReporting ? undefined : null} />
        ))}
      </View>
      <Button label="Cancel" variant="tinted" onPress={onClose} />
    </Overlay>
  );
}
