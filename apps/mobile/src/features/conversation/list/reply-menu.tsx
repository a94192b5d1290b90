import { REPORT_REASONS, type Message, type ReportReason } from '@tendril/domain/records';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/action-sheet';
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

/** Both steps share one sheet, because iOS cannot present a modal while it dismisses another. */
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
    <ActionSheet
      visible
      title={isReporting ? 'What was wrong?' : 'Pip’s reply'}
      actions={isReporting ? reasonActions : replyActions}
      onClose={onClose}
    />
  );
}
