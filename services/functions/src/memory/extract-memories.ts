import { CONTEXT_MESSAGE_COUNT } from '@tendril/domain/limits';
import type { Conversation, Message } from '@tendril/domain/records';

import { loadContextRecords } from '../chat/context-records';
import { buildPromptContext } from '../chat/prompt-context';
import { findSentenceEnds } from '../chat/streaming/sentences';
import type { UserContext } from '../dependencies';
import { getUserCollection } from '../lib/user-refs';
import { claimAiCall } from '../usage/claim-ai-call';
import { commitExtraction } from './commit-extraction';
import type { SourceMessage } from './memory-prompt';
import { requestFacts } from './request-facts';

// Three model timeouts fit in the callable's timeout. The next call reads the other conversations.
const MAX_CONVERSATIONS_PER_CALL = 3;

// The user message, its reply and the script's next question.
const MESSAGES_PER_TURN = 3;

async function hasGeneratedPlan(context: UserContext): Promise<boolean> {
  const plans = getUserCollection(context, 'plans');
  const generatedPlans = await plans.where('status', 'in', ['active', 'finished']).limit(1).get();
  return !generatedPlans.empty;
}

async function listDueConversations(context: UserContext): Promise<Conversation[]> {
  const { docs } = await getUserCollection(context, 'conversations')
    .where('needsExtraction', '==', true)
    .limit(MAX_CONVERSATIONS_PER_CALL)
    .get();
  const conversations = docs.map((snapshot) => snapshot.data());
  const isIntroUnfinished =
    conversations.some(({ kind }) => kind === 'intro') && !(await hasGeneratedPlan(context));
  return conversations.filter(({ kind }) => !(kind === 'intro' && isIntroUnfinished));
}

/** An assistant message asks its question in one of its last two sentences. */
function getClosingSentences(text: string): string {
  return text.slice(findSentenceEnds(text).at(-2)).trim();
}

function selectSourceMessages(history: Message[], queuedIds: string[]): SourceMessage[] {
  const sentMessages = history.filter(({ status }) => status === 'sent');
  return sentMessages.flatMap(({ id, text, createdAt, crisisFlag }, index) => {
    if (!queuedIds.includes(id) || crisisFlag) return [];
    const previous = sentMessages[index - 1];
    const hasQuestion = previous?.role === 'assistant' && !previous.crisisFlag;
    const question = hasQuestion ? getClosingSentences(previous.text) : null;
    return { id, text, createdAt, question };
  });
}

async function extractConversation(
  context: UserContext,
  conversation: Conversation,
): Promise<void> {
  const queuedIds = conversation.unextractedMessageIds ?? [];
  // The margin covers failed and flagged messages between the queued ones.
  const messageCount = queuedIds.length * MESSAGES_PER_TURN + CONTEXT_MESSAGE_COUNT;
  const profile = await claimAiCall(context);
  const records = await loadContextRecords(context, conversation.id, messageCount);
  const { facts: knownFacts, history } = buildPromptContext(profile, records);

  const sourceMessages = selectSourceMessages(history, queuedIds);
  const facts = await requestFacts(context.aiClient, sourceMessages, knownFacts, profile.timezone);
  await commitExtraction(context, profile, conversation, facts);
}

/** A conversation that fails stays queued for the next call, and does not block the others. */
export async function extractMemories(context: UserContext): Promise<null> {
  const errors: unknown[] = [];
  // In sequence, so that each prompt lists the facts that the previous one added.
  for (const conversation of await listDueConversations(context)) {
    await extractConversation(context, conversation).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw errors[0];
  return null;
}
