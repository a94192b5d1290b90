import { getReplyId } from '@tendril/domain/ids';
import type { Message } from '@tendril/domain/records';
import { millisecondsInHour } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import type { Turn, TurnsByMessageId } from './turn-store';

const AI_NOTICE_INTERVAL_MS = 3 * millisecondsInHour;

export interface ThreadRow {
  kind: 'daySeparator' | 'aiNotice' | 'message' | 'typing' | 'failure' | 'crisisHelp';
  /** The message that the row shows, precedes or follows. */
  message: Message;
}

interface ThreadState {
  turns: TurnsByMessageId;
  isOnline: boolean;
  /** False while older messages are not loaded. */
  isHistoryComplete: boolean;
}

function getTurnStatus(message: Message, { turns, isOnline }: ThreadState): Turn['status'] {
  // `sent` is final: a reply that arrives after the timeout clears the failure.
  if (message.status === 'sent') return 'answered';
  const hasFailed = (turns[message.id] ?? message).status === 'failed';
  return hasFailed || !isOnline ? 'failed' : 'waiting';
}

function getHeadingKinds(sentAt: Date, lastNoticeAt: Date | undefined): ThreadRow['kind'][] {
  if (lastNoticeAt === undefined) return ['daySeparator', 'aiNotice'];
  // An unsent message stays at the end of the thread, however old it is.
  if (sentAt < lastNoticeAt) return [];
  if (!isSameDay(sentAt, lastNoticeAt)) return ['daySeparator', 'aiNotice'];
  return sentAt.getTime() - lastNoticeAt.getTime() >= AI_NOTICE_INTERVAL_MS ? ['aiNotice'] : [];
}

/** Lays out `messages`, the oldest first, with what belongs between them. */
export function buildThreadRows(messages: Message[], state: ThreadState): ThreadRow[] {
  const messageIds = new Set(messages.map((message) => message.id));
  const abandonedReplyIds = new Set<string>();
  let lastNoticeAt = state.isHistoryComplete ? undefined : messages[0]?.createdAt;

  return messages.flatMap((message) => {
    if (message.status === 'sending' && abandonedReplyIds.has(message.id)) return [];

    const kinds = getHeadingKinds(message.createdAt, lastNoticeAt);
    if (kinds.includes('aiNotice')) lastNoticeAt = message.createdAt;
    kinds.push('message');

    if (message.role === 'user') {
      const status = getTurnStatus(message, state);
      if (status === 'waiting' && !messageIds.has(getReplyId(message.id))) kinds.push('typing');
      if (status === 'failed') {
        kinds.push('failure');
        abandonedReplyIds.add(getReplyId(message.id));
      }
    } else if (message.crisisFlag) {
      kinds.push('crisisHelp');
    }
    return kinds.map((kind) => ({ kind, message }));
  });
}

export function hasPendingReply(rows: ThreadRow[]): boolean {
  return rows.some(
    ({ kind, message }) =>
      kind === 'typing' || (message.role === 'assistant' && message.status === 'sending'),
  );
}
