import type { CrisisCategory } from '@tendril/domain/records';
import type { Timestamp } from 'firebase-admin/firestore';

import type { PromptMessage } from '../../ai/ai-client';
import type { UserContext } from '../../dependencies';
import { buildReply, type Turn, type TurnOutcome } from '../turn/turn';
import { readCheckedReply } from './read-checked-reply';
import { ThrottledWriter } from './throttled-writer';

// Faster updates of one document cause contention in Firestore, and each one is billed.
const WRITE_INTERVAL_MS = 500;

/**
 * Each write is one round trip with no read. Its preconditions fail when the message was deleted,
 * or when another attempt has written the reply.
 */
function createPartialReplyWriter({ firestore }: UserContext, turn: Turn): ThrottledWriter {
  const { refs } = turn;
  let lastUpdateTime: Timestamp | undefined;

  return new ThrottledWriter(async (text) => {
    const batch = firestore.batch();
    if (lastUpdateTime) {
      batch.update(refs.reply, { text }, { lastUpdateTime });
    } else {
      batch.create(refs.reply, { ...buildReply(turn, text), status: 'sending' });
      batch.update(refs.message, { crisisFlag: false });
    }
    const [replyResult] = await batch.commit();
    lastUpdateTime = replyResult?.writeTime;
  }, WRITE_INTERVAL_MS);
}

/** Requests the reply while `screening` runs. No text is written until `screening` says no. */
export async function streamReply(
  context: UserContext,
  turn: Turn,
  prompt: PromptMessage[],
  screening: Promise<CrisisCategory | null>,
): Promise<TurnOutcome> {
  const abortController = new AbortController();
  const writer = createPartialReplyWriter(context, turn);
  const pendingReply = readCheckedReply(
    context.aiClient.streamText({
      task: 'reply',
      messages: prompt,
      signal: abortController.signal,
    }),
    (text) => writer.setText(text),
  );
  // Handles a rejection that comes before screening ends: a failed reply must not hide a yes.
  const replySettled = Promise.allSettled([pendingReply]);

  try {
    const crisisCategory = await screening;
    if (crisisCategory) return { crisisCategory };
    writer.start();
    return { crisisCategory, replyText: await pendingReply };
  } finally {
    abortController.abort();
    await Promise.all([writer.stop(), replySettled]);
  }
}
