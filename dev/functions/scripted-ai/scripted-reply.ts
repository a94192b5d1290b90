import { randomInt } from 'node:crypto';

import { detectCrisis } from '@tendril/domain';
import { REPLY_LENGTHS, TONES } from '@tendril/domain/records';
import { normalizeText } from '@tendril/domain/text';
import { z } from 'zod';

import type { TextRequest } from '../../../services/functions/src/ai/ai-client';
import { readAllPromptData, readPromptData } from './read-prompt-data';
import {
  ACKNOWLEDGEMENTS,
  CRISIS_FOLLOW_UP,
  CRISIS_REMINDER,
  DIRECT_REPLIES,
  GENERAL_QUESTIONS,
  GENERAL_REFLECTIONS,
  GENERAL_SUGGESTION,
  GOAL_REPLY,
  TONE_CONFIRMATIONS,
} from './reply-phrases';
import { findTopics } from './topics';

const STEP_REQUEST_PATTERN = /\b(small step|something small|what (should|can) i do)\b/;
const AGREEMENT_PATTERN = /^(yes|yeah|yep|ok|okay|sure|maybe)( please)?\W*$/;
const DIFFICULTY_PATTERN = /\b(not|never|cant|too|hard|pile|worr\w*|stress\w*|tired|afraid)\b|n't/;

const userSchema = z.object({
  name: z.string().nullish(),
  tone: z.enum(TONES),
  replyLength: z.enum(REPLY_LENGTHS),
});
const conversationSchema = z.object({ stage: z.string(), isScriptContinuing: z.boolean() });

function selectUnusedSentence(sentences: string[], earlierReplies: string[]): string {
  const unusedSentences = sentences.filter(
    (sentence) => !earlierReplies.some((reply) => reply.includes(sentence)),
  );
  const candidates = unusedSentences.length > 0 ? unusedSentences : sentences;
  return candidates[randomInt(candidates.length)] ?? '';
}

export function buildScriptedReply(request: TextRequest): string {
  const texts = readAllPromptData(request, 'message', z.string()).map(normalizeText);
  const text = texts.at(-1) ?? '';
  const { name, tone, replyLength } = readPromptData(request, 'user', userSchema);
  const { stage, isScriptContinuing } = readPromptData(request, 'conversation', conversationSchema);
  const replies = request.messages
    .filter(({ role }) => role === 'assistant')
    .map(({ content }) => content);
  const lastReply = replies.at(-1) ?? '';
  const appendQuestion = (statement: string, question?: string): string =>
    question && !isScriptContinuing ? `${statement} ${question}` : statement;

  // The crisis reply is missing from the history when the next message arrives first.
  const followsCrisis = detectCrisis(texts.at(-2) ?? '') !== null || lastReply.includes('Get help');
  if (lastReply.startsWith(CRISIS_FOLLOW_UP) && !isScriptContinuing) return CRISIS_REMINDER;
  if (followsCrisis && !lastReply.startsWith(CRISIS_FOLLOW_UP)) {
    return appendQuestion(CRISIS_FOLLOW_UP, 'Is there someone you trust who could be with you?');
  }
  if (stage === 'name') return 'It’s good to meet you.';
  if (stage === 'tone') return TONE_CONFIRMATIONS[tone];
  if (stage === 'replyLength') return 'Got it. You can change that in Settings any time.';

  const isOfferAccepted = lastReply.includes('something small') && AGREEMENT_PATTERN.test(text);
  if (!isScriptContinuing && (isOfferAccepted || STEP_REQUEST_PATTERN.test(text))) {
    return texts.flatMap(findTopics).at(-1)?.suggestion ?? GENERAL_SUGGESTION;
  }
  const directReply = DIRECT_REPLIES.find(([pattern]) => pattern.test(text));
  if (directReply) return appendQuestion(directReply[1], directReply[2]);
  if (stage === 'goals') return GOAL_REPLY;
  if (stage === 'reflection') return 'That’s worth keeping. It will be in your journal.';

  // A topic's reflections assume a difficulty, and many session prompts ask about something good.
  const [topic] = stage === 'prompt' && !DIFFICULTY_PATTERN.test(text) ? [] : findTopics(text);
  const sentences = [selectUnusedSentence(topic?.reflections ?? GENERAL_REFLECTIONS, replies)];
  const acknowledgements = ACKNOWLEDGEMENTS[replies.join().includes('Get help') ? 'gentle' : tone];
  const recentReplies = replies.slice(-2).join();
  if (!acknowledgements.some((phrase) => recentReplies.includes(phrase))) {
    const nameSuffix = name && !recentReplies.includes(name) ? `, ${name}` : '';
    sentences.unshift(`${selectUnusedSentence(acknowledgements, replies)}${nameSuffix}.`);
  }
  if (topic && replyLength === 'medium' && !isScriptContinuing) sentences.push(topic.suggestion);
  const question = selectUnusedSentence(topic?.questions ?? GENERAL_QUESTIONS, replies);
  return appendQuestion(sentences.join(' '), question);
}
