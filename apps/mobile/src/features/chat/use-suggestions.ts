import { getReplyId } from '@tendril/domain/ids';
import type { ReplySuggestions } from '@tendril/domain/records';
import { millisecondsInHour } from 'date-fns/constants';
import pTimeout from 'p-timeout';
import { useEffect, useEffectEvent, useState } from 'react';

import { getPromptChips } from '@/data/prompt-chips';
import { useTurnStore } from '@/features/conversation/turn-store';
import { useClockValue } from '@/features/conversation/use-clock-value';
import type { Thread } from '@/features/conversation/use-thread';
import { useCallable } from '@/lib/callable';

import { hasRecentCrisis } from './recent-crisis';

const SUGGESTION_TIMEOUT_MS = 4000;
/** An older reply gets openers, because its follow-ups continue a topic that the user has left. */
const MAX_REPLY_AGE_MS = 3 * millisecondsInHour;

const NO_SUGGESTIONS: ReplySuggestions = { followUps: [], exerciseId: null };
const OPENERS = getPromptChips('home').map((chip) => chip.label);
const BUNDLED_FOLLOW_UPS = getPromptChips('chat').map((chip) => chip.label);

/**
 * Suggestions for the reply that ends the thread, requested once it is finished. They are empty
 * while they are on their way, and null when none will come.
 */
export function useSuggestions({
  rows,
  latestPage,
  isReplyPending,
}: Thread): ReplySuggestions | null {
  const suggestFollowUps = useCallable('suggestFollowUps');
  const [settledReplyId, setSettledReplyId] = useState<string | null>(null);

  const lastMessage = rows.at(-1)?.message;
  const isAfterCrisis = hasRecentCrisis(latestPage.data);
  const isFinishedReply = lastMessage?.role === 'assistant' && lastMessage.status === 'sent';
  const reply = isFinishedReply && !isAfterCrisis ? lastMessage : null;
  const isReplyStale = useClockValue(
    () => reply !== null && Date.now() - reply.createdAt.getTime() > MAX_REPLY_AGE_MS,
  );

  // Only the phone that sent the message asks, and not again after a restart.
  const isOwnTurn = useTurnStore((turns) =>
    Object.keys(turns).some((messageId) => getReplyId(messageId) === reply?.id),
  );
  const pendingReplyId =
    reply && isOwnTurn && !reply.suggestions && reply.id !== settledReplyId ? reply.id : null;

  const requestSuggestions = useEffectEvent((replyId: string) => {
    const call = pTimeout(suggestFollowUps({ replyId }), { milliseconds: SUGGESTION_TIMEOUT_MS });
    void Promise.allSettled([call]).then(() => {
      setSettledReplyId(replyId);
    });
  });
  useEffect(() => {
    if (pendingReplyId) requestSuggestions(pendingReplyId);
  }, [pendingReplyId]);

  if (isAfterCrisis || (!reply && !isReplyPending)) return null;
  if (isReplyStale) return { followUps: OPENERS, exerciseId: null };
  // Bundled chips wait for the call, so that chips do not change under the user's finger.
  if (!reply || pendingReplyId) return NO_SUGGESTIONS;
  const { followUps, exerciseId } = reply.suggestions ?? NO_SUGGESTIONS;
  return { followUps: followUps.length > 0 ? followUps : BUNDLED_FOLLOW_UPS, exerciseId };
}
