import type { Message } from '@tendril/domain/records';
import { useState } from 'react';

import { useReconnect } from '@/lib/use-reconnect';

import { useMessageAccess } from './conversation-data';
import { mergeLatestPage, MESSAGE_PAGE_SIZE } from './merge-latest-page';

export interface MessageHistory {
  /** Every loaded message, the newest first. */
  messages: Message[];
  status: 'hasMore' | 'loading' | 'failed' | 'complete';
  loadOlderPage: () => void;
}

/** Extends the listener's page with older pages. Each is read once and has no listener. */
export function useMessageHistory(conversationId: string, latestPage: Message[]): MessageHistory {
  const { fetchPageBefore } = useMessageAccess(conversationId);
  const [mergedPage, setMergedPage] = useState(latestPage);
  const [messages, setMessages] = useState(latestPage);
  const [firstMessageId, setFirstMessageId] = useState<string | null>(null);
  const [pagingStatus, setPagingStatus] = useState<MessageHistory['status']>('hasMore');

  if (mergedPage !== latestPage) {
    setMergedPage(latestPage);
    setMessages(mergeLatestPage(latestPage, messages));
  }

  const oldestId = messages.at(-1)?.id;
  const isComplete = messages.length < MESSAGE_PAGE_SIZE || oldestId === firstMessageId;

  function loadOlderPage(): void {
    if (oldestId === undefined || isComplete || pagingStatus === 'loading') return;
    setPagingStatus('loading');
    fetchPageBefore(oldestId).then(
      (page) => {
        setMessages((loaded) => (loaded.at(-1)?.id === oldestId ? [...loaded, ...page] : loaded));
        if (page.length < MESSAGE_PAGE_SIZE) setFirstMessageId(page.at(-1)?.id ?? oldestId);
        setPagingStatus('hasMore');
      },
      () => {
        setPagingStatus('failed');
      },
    );
  }

  useReconnect(() => {
    if (pagingStatus === 'failed') loadOlderPage();
  });

  return { messages, status: isComplete ? 'complete' : pagingStatus, loadOlderPage };
}
