import type { Message } from '@tendril/domain/records';
import { useEffect, useEffectEvent } from 'react';

import { useIsOnline } from '@/lib/connectivity';
import type { QueryResult } from '@/lib/mirror/use-mirrored-query';

import { useLatestMessages } from './conversation-data';
import { removeFromOutbox, useOutbox } from './outbox';
import { buildThreadRows, hasPendingReply, type ThreadRow } from './thread-rows';
import { getTurn, useTurnStore } from './turn-store';
import { useMessageHistory, type MessageHistory } from './use-message-history';
import { useTurns } from './use-turns';

export interface Thread {
  conversationId: string;
  /** The listener's page, the newest message first. */
  latestPage: QueryResult<Message[]>;
  history: MessageHistory;
  rows: ThreadRow[];
  isReplyPending: boolean;
}

/** Settles the stored messages that an earlier launch or another device left unfinished. */
function useTurnRecovery(
  conversationId: string,
  storedMessages: Message[],
  outbox: Message[],
): void {
  const { resumeTurn } = useTurns(conversationId);
  const isOnline = useIsOnline();
  const recoverTurn = useEffectEvent((message: Message) => {
    if (message.role !== 'user' || getTurn(message.id)) return;
    if (outbox.some(({ id }) => id === message.id)) removeFromOutbox(conversationId, message.id);
    if (message.status === 'sending') resumeTurn(message);
  });
  useEffect(() => {
    if (!isOnline) return;
    for (const message of storedMessages) recoverTurn(message);
  }, [storedMessages, isOnline]);
}

export function useThread(conversationId: string): Thread {
  const latestPage = useLatestMessages(conversationId);
  const history = useMessageHistory(conversationId, latestPage.data);
  const outbox = useOutbox(conversationId);
  const turns = useTurnStore();
  const isOnline = useIsOnline();
  useTurnRecovery(conversationId, latestPage.data, outbox);

  const unsentMessages = outbox.filter(
    ({ id }) => !history.messages.some((stored) => stored.id === id),
  );
  const rows = buildThreadRows([...history.messages.toReversed(), ...unsentMessages], {
    turns,
    isOnline,
    isHistoryComplete: history.status === 'complete',
  });
  return { conversationId, latestPage, history, rows, isReplyPending: hasPendingReply(rows) };
}
