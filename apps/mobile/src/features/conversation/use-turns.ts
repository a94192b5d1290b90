import type { ScreeningResult } from '@tendril/domain/callables';
import { REPLY_TIMEOUT_MS } from '@tendril/domain/limits';
import type { Message } from '@tendril/domain/records';
import pTimeout from 'p-timeout';

import { openCrisisSheetOnce } from '@/features/crisis/open-crisis-sheet';
import { getRefusalReason, useCallable } from '@/lib/callable';
import { navigateUnlessCrisisOpen } from '@/lib/crisis-route';
import { getFailureMessage } from '@/lib/failure-messages';
import { waitMs } from '@/lib/wait-ms';

import { useMessageAccess } from './conversation-data';
import { addToOutbox, removeFromOutbox } from './outbox';
import { getTurn, setTurn } from './turn-store';

const LEASE_POLL_INTERVAL_MS = 2000;

interface Turns {
  startTurn: (message: Message) => void;
  /** Repeats a failed turn under the same message id. */
  retryTurn: (message: Message) => void;
  /** Takes over a stored message that a killed app or another device left as `sending`. */
  resumeTurn: (message: Message) => void;
}

/** Another call holds the message's lease. It either answers, or it died and the lease expires. */
async function pollWhileLeased<T>(call: () => Promise<T>, deadlineMs: number): Promise<T> {
  try {
    return await call();
  } catch (error) {
    if (getRefusalReason(error) !== 'replyInProgress' || Date.now() > deadlineMs) throw error;
    await waitMs(LEASE_POLL_INTERVAL_MS);
    return pollWhileLeased(call, deadlineMs);
  }
}

/** A turn stores one user message, calls `chatReply` and fails after `REPLY_TIMEOUT_MS`. */
export function useTurns(conversationId: string): Turns {
  const { createMessage, updateStatus } = useMessageAccess(conversationId);
  const chatReply = useCallable('chatReply');

  function callChatReply(messageId: string): Promise<ScreeningResult> {
    const request = { conversationId, messageId };
    return pollWhileLeased(() => chatReply(request), Date.now() + REPLY_TIMEOUT_MS);
  }

  // This outlives the timeout, so a late write is still answered and a late yes opens the sheet.
  async function requestReply(messageId: string, write: Promise<void>): Promise<void> {
    await write;
    removeFromOutbox(conversationId, messageId);
    const { crisisCategory } = await callChatReply(messageId);
    if (crisisCategory) await openCrisisSheetOnce(messageId, crisisCategory);
    setTurn(messageId, { status: 'answered' });
  }

  function failTurn(messageId: string, error: unknown): void {
    const reason = getRefusalReason(error);
    const refusalMessage = reason ? getFailureMessage(error) : undefined;
    setTurn(messageId, { status: 'failed', refusalMessage });
    if (reason === 'messageQuotaExceeded') navigateUnlessCrisisOpen('/paywall');
    // If this write is lost, the message stays `sending` and the next launch resumes it.
    void Promise.allSettled([updateStatus(messageId, 'failed')]);
  }

  function runTurn(messageId: string, writeMessage: () => Promise<void>): void {
    if (getTurn(messageId)?.status === 'waiting') return;
    setTurn(messageId, { status: 'waiting' });
    const reply = requestReply(messageId, writeMessage());
    pTimeout(reply, { milliseconds: REPLY_TIMEOUT_MS }).catch((error: unknown) => {
      failTurn(messageId, error);
    });
  }

  return {
    startTurn: (message) => {
      runTurn(message.id, () => createMessage(message));
      addToOutbox(conversationId, message);
    },
    retryTurn: (message) => {
      // The update is refused when the first write never reached the server.
      runTurn(message.id, () =>
        updateStatus(message.id, 'sending').catch(() => createMessage(message)),
      );
    },
    resumeTurn: (message) => {
      runTurn(message.id, () => Promise.resolve());
    },
  };
}
