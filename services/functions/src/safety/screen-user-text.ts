import type { CrisisCategory } from '@tendril/domain/records';
import { detectCrisis } from '@tendril/domain/safety/detect-crisis';

import { loadRecentMessages } from '../chat/context-records';
import { buildPromptContext } from '../chat/prompt-context';
import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { runTransaction } from '../lib/run-transaction';
import { getProfileRef, getUserCollection } from '../lib/user-refs';
import { claimScreeningCall } from '../usage/claim-ai-call';
import { createFlaggedText } from './flagged-text';
import { recordCrisis } from './record-crisis';
import { screenWithModel } from './screen-with-model';
import { EARLIER_MESSAGE_COUNT } from './screening-prompt';

async function claimAndScreen(
  context: UserContext,
  text: string,
  conversationId?: string,
): Promise<CrisisCategory | null> {
  const [profile, messages] = await Promise.all([
    claimScreeningCall(context),
    conversationId ? loadRecentMessages(context, conversationId, EARLIER_MESSAGE_COUNT) : [],
  ]);
  const { screeningHistory } = buildPromptContext(profile, { facts: [], messages });
  return screenWithModel(context.aiClient, { text, recentMessages: screeningHistory });
}

/**
 * Screens text that is not a stored message, and records a crisis. The detector runs before the
 * consent and rate checks, so neither can block its result. `conversationId` names the conversation
 * that `text` continues: the model sees its last turns, and a yes is kept there for `chatReply`.
 */
export async function screenUserText(
  context: UserContext,
  text: string,
  conversationId?: string,
): Promise<CrisisCategory | null> {
  const category = detectCrisis(text) ?? (await claimAndScreen(context, text, conversationId));
  if (category === null) return null;

  await runTransaction(context.firestore, async (transaction) => {
    const profile = requireProfile(await transaction.get(getProfileRef(context)));
    const conversationSnapshot = conversationId
      ? await transaction.get(getUserCollection(context, 'conversations').doc(conversationId))
      : null;
    recordCrisis(context, transaction, profile, category);
    if (!conversationSnapshot?.exists) return;
    transaction.update(conversationSnapshot.ref, {
      flaggedText: createFlaggedText(text, category),
    });
  });
  return category;
}
