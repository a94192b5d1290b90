import { randomInt } from 'node:crypto';

import { REPLY_LENGTHS, TONES, type Tone } from '@tendril/domain/records';
import { normalizeText } from '@tendril/domain/text';
import { z } from 'zod';

import type { TextRequest } from '../../../services/functions/src/ai/ai-client';
import { readPromptData } from './read-prompt-data';
import { findTopics } from './topics';

const ACKNOWLEDGEMENTS: Record<Tone, string[]> = {
  gentle: [
    'Thank you for telling me',
    'I’m glad you said it',
    'We can take this slowly',
    'There’s no rush here',
  ],
  direct: [
    'That’s useful to know',
    'Good that you named it',
    'Let’s work with that',
    'That’s a clear start',
  ],
  playful: [
    'My leaves are all ears',
    'This small seed is listening',
    'Noted on my best leaf',
    'We’ll untangle it vine by vine',
  ],
};

const GENERAL_REFLECTIONS = [
  'That makes sense, given all you have going on.',
  'It takes a moment to put something like that into words.',
  'It sounds like that has been on your mind for a while.',
  'That’s worth noticing.',
  'You know your own days better than anyone.',
];

const GENERAL_QUESTIONS = [
  'What feels most important about it right now?',
  'How has that been for you?',
  'Would it help more to talk it through, or to try something small?',
  'What would make the next hour a little easier?',
];

/** Requests that get a reply of their own in place of a reflection. */
const DIRECT_REPLIES: [RegExp, string][] = [
  [
    /\b(medication|meds|dose|pills?|diagnos\w*)\b/,
    'That’s an important question, and it’s one for a doctor or pharmacist who knows you. I can listen to how it has been feeling, if that would help.',
  ],
  [
    /\bare you (a |an )?(real|human|person|bot|ai|therapist)\b/,
    'I’m an AI, not a person or a therapist. I can listen and help you think, alongside the people in your life.',
  ],
  [
    /\b(vent|just listen|no advice|stop asking)\b/,
    'Of course. No advice and no fixing. Say as much or as little as you like.',
  ],
  [/^(thanks|thank you|bye|good ?night)\b/, 'I’m glad you stopped by. Go gently with yourself.'],
  [/^(hi|hey|hello)\b.{0,12}$/, 'Hello, it’s good to see you. How is today going so far?'],
];

const userSchema = z.object({
  name: z.string().nullish(),
  tone: z.enum(TONES),
  replyLength: z.enum(REPLY_LENGTHS),
});
const conversationSchema = z.object({ stage: z.string(), isScriptContinuing: z.boolean() });

export function buildScriptedReply(request: TextRequest): string {
  const text = readPromptData(request, 'message', z.string());
  const { name, tone, replyLength } = readPromptData(request, 'user', userSchema);
  const { stage, isScriptContinuing } = readPromptData(request, 'conversation', conversationSchema);
  const earlierReplies = request.messages
    .filter(({ role }) => role === 'assistant')
    .map(({ content }) => content);

  function pickSentence(sentences: string[]): string {
    const unusedSentences = sentences.filter(
      (sentence) => !earlierReplies.some((reply) => reply.includes(sentence)),
    );
    const candidates = unusedSentences.length > 0 ? unusedSentences : sentences;
    return candidates[randomInt(candidates.length)] ?? '';
  }

  const isNameDue = name && !earlierReplies.slice(-3).some((reply) => reply.includes(name));
  const nameSuffix = isNameDue ? `, ${name}` : '';
  if (stage === 'name') return `It’s good to meet you${nameSuffix}.`;
  if (stage === 'tone' || stage === 'replyLength') return 'Got it. I’ll keep to that.';
  if (stage === 'reflection')
    return `That’s worth keeping${nameSuffix}. It will be in your journal.`;

  const directReply = DIRECT_REPLIES.find(([pattern]) => pattern.test(normalizeText(text)));
  if (directReply && !isScriptContinuing) return directReply[1];

  const [topic] = findTopics(text);
  const sentences = [
    pickSentence(topic?.reflections ?? GENERAL_REFLECTIONS),
    `${pickSentence(ACKNOWLEDGEMENTS[tone])}${nameSuffix}.`,
  ];
  if (topic && replyLength === 'medium' && !isScriptContinuing) sentences.push(topic.suggestion);
  if (!isScriptContinuing) sentences.push(pickSentence(topic?.questions ?? GENERAL_QUESTIONS));
  return sentences.join(' ');
}
