import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';
import type { CrisisCategory, InputMode } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';
import { normalizeText } from '@tendril/domain/text';
import { randomUUID } from 'expo-crypto';
import { router, usePathname } from 'expo-router';
import pTimeout from 'p-timeout';
import { useEffect, useRef, useState } from 'react';

import { openCrisisSheet, openCrisisSheetOnce } from '@/features/crisis/open-crisis-sheet';
import { useCallable } from '@/lib/callable';
import { navigateUnlessCrisisOpen } from '@/lib/crisis-route';

import { useTurns } from './use-turns';

const SCREENING_TIMEOUT_MS = 2000;

interface OutgoingMessage {
  text: string;
  inputMode: InputMode;
  /** Called once the message is in the thread. It is never called for a refused message. */
  onAccept?: () => void;
}

interface MessageSender {
  sendMessage: (message: OutgoingMessage) => void;
  /** True while a message over the free quota waits for its screening. */
  isScreening: boolean;
}

/** The returned function does nothing once the user has left the Paywall. */
function useClosePaywall(): () => void {
  const pathname = usePathname();
  const latestPathname = useRef(pathname);
  useEffect(() => {
    latestPathname.current = pathname;
  }, [pathname]);
  return () => {
    if (latestPathname.current === '/paywall') router.back();
  };
}

/** The one way in which a message is sent. A crisis outranks the length limit and the quota. */
export function useSendMessage(conversationId: string, isQuotaUsedUp: boolean): MessageSender {
  const { startTurn } = useTurns(conversationId);
  const screenCrisis = useCallable('screenCrisis');
  const closePaywall = useClosePaywall();
  const [isScreening, setIsScreening] = useState(false);

  async function acceptMessage(
    message: OutgoingMessage,
    crisisCategory: CrisisCategory | null,
  ): Promise<void> {
    const { text, inputMode, onAccept } = message;
    const id = randomUUID();
    if (crisisCategory) await openCrisisSheetOnce(id, crisisCategory);
    // The outbox copy is `failed`, which is its state if the app is killed before the write.
    startTurn({ id, role: 'user', text, inputMode, status: 'failed', createdAt: new Date() });
    onAccept?.();
  }

  async function screenBeforePaywall(message: OutgoingMessage): Promise<void> {
    const screening = screenCrisis({ text: message.text, conversationId }).then(
      (result) => result.crisisCategory,
      () => null,
    );
    setIsScreening(true);
    const timeout = { milliseconds: SCREENING_TIMEOUT_MS, fallback: (): null => null };
    if ((await pTimeout(screening, timeout)) === null) navigateUnlessCrisisOpen('/paywall');
    setIsScreening(false);

    const crisisCategory = await screening;
    if (crisisCategory === null) return;
    closePaywall();
    await acceptMessage(message, crisisCategory);
  }

  function sendMessage(untrimmedMessage: OutgoingMessage): void {
    const text = untrimmedMessage.text.trim();
    const message = { ...untrimmedMessage, text };
    if (normalizeText(text) === '') return;

    const crisisCategory = detectCrisis(text);
    if (text.length > MAX_MESSAGE_LENGTH) {
      if (crisisCategory) openCrisisSheet(crisisCategory);
    } else if (crisisCategory || !isQuotaUsedUp) {
      void acceptMessage(message, crisisCategory);
    } else if (!isScreening) {
      void screenBeforePaywall(message);
    }
  }

  return { sendMessage, isScreening };
}
