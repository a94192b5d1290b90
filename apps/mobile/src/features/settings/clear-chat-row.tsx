import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { ListRow } from '@/components/list-row';
import { showToast } from '@/components/toast';
import { useLatestMessages } from '@/features/conversation/conversation-data';
import { useIsOnline } from '@/lib/connectivity';
import { useConfirmation } from '@/lib/use-confirmation';

import { useClearChat } from './settings-data';

/** Only a running listener updates the mirror, which would otherwise keep the deleted messages. */
function ChatMirrorSync(): null {
  useLatestMessages(FREE_CONVERSATION_ID);
  return null;
}

export function ClearChatRow(): ReactElement {
  const isOnline = useIsOnline();
  const clearChat = useClearChat();
  const [hasConfirmed, setHasConfirmed] = useState(false);
  const { openDialog, dialogProps } = useConfirmation(async () => {
    setHasConfirmed(true);
    await clearChat();
    showToast('Your chat is cleared.');
  });

  return (
    <>
      <ListRow icon="chat" label="Clear chat" disabled={!isOnline} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        destructive
        title="Clear your chat?"
        message="Every message in the Chat tab is deleted for good. Your sessions, your journal and Pip’s notes stay."
        confirmLabel="Delete messages"
      />
      {hasConfirmed && <ChatMirrorSync />}
    </>
  );
}
