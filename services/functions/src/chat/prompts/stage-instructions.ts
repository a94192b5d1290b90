import type { ScriptTransition } from '@tendril/domain/conversation/script-transition';
import type { Conversation, ConversationKind, ConversationStage } from '@tendril/domain/records';

const KIND_INSTRUCTIONS: Record<ConversationKind, string> = {
  free: 'This is open chat, so follow their lead. The app has short breathing, grounding and writing exercises under Exercises, which you may mention when one would help.',
  intro:
    'This is your first conversation: a few set questions, after which the app makes their ten-day plan. You are only getting to know them, so give no advice and no exercise yet.',
  checkIn:
    'They have finished a ten-day plan, and this short check-in shapes the next one. Do not assume that they feel better. Give no advice and no exercise yet.',
  session:
    'This is today’s guided session, described by "day": a few questions, an exercise, a reflection and one small step. Keep near its topic unless they need something else. The app brings up the exercise and the steps, so do not get ahead of it.',
};

/** How to respond to an answer to the stage's question. */
const ANSWER_INSTRUCTIONS: Partial<Record<ConversationStage, string>> = {
  name: 'Greet them by the name in "user". If it is empty, welcome them without a name. If they also said how they are, acknowledge that.',
  feelings: 'Reflect how they feel, without making it bigger or smaller than they did.',
  stressors: 'Acknowledge what weighs on them, and link it to how they feel if the link is plain.',
  goals:
    'Say their hope back to them as something to work toward in small steps. Promise no result.',
  tone: 'Confirm the tone in "user", already speaking in it. If they did not choose one, say that they can change it in Settings.',
  replyLength: 'Confirm the reply length in "user" in a few words.',
  prompt:
    'Reflect the heart of their answer, and add one observation if it helps them see it more clearly. "I don’t know" is a fine answer.',
  reflection:
    'Reflect what they take from today. If nothing changed or the exercise did not help, accept that without defending it.',
};

/** How to respond while the stage waits for a tap instead of a message. */
const WAITING_INSTRUCTIONS: Partial<Record<ConversationStage, string>> = {
  exercise:
    'The exercise is on their screen, and the app guides it, so do not give its steps. Respond to what they wrote, and let them know that they can start it or skip it.',
  smallStep:
    'They are choosing a small step from the "stepSuggestions" on their screen, or writing their own. Respond to what they wrote. If they are unsure, help them make a step smaller.',
};

const SCRIPT_CONTINUES_INSTRUCTION =
  'Their message responds to "question". The app sends the next step right after your reply, so ask no question, do not announce what comes next, and keep to two sentences, or three if they like a little more. If they asked you something, answer it briefly. If they would rather not answer, accept that. A question about safety would get no answer either: if you are worried, point to "Get help" instead.';

const QUESTION_PENDING_INSTRUCTION =
  'The app’s "question" is still open, and it will take their next message as the answer. So respond to what they wrote without a question of your own. Then say in your own words what "question" asks, and that it can wait until they are ready.';

export function getStageInstructions(
  { kind, stage }: Pick<Conversation, 'kind' | 'stage'>,
  transition: ScriptTransition | null,
): string {
  if (kind === 'free') return KIND_INSTRUCTIONS.free;
  const instructions = transition
    ? [SCRIPT_CONTINUES_INSTRUCTION, ANSWER_INSTRUCTIONS[stage]]
    : [WAITING_INSTRUCTIONS[stage] ?? QUESTION_PENDING_INSTRUCTION];
  return [KIND_INSTRUCTIONS[kind], ...instructions].join(' ');
}
