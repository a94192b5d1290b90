import { describeLocalTime } from '@tendril/domain/conversation/local-time';
import {
  getOpenSteps,
  type ScriptTransition,
} from '@tendril/domain/conversation/script-transition';
import { EXERCISES } from '@tendril/domain/exercises/catalog';
import type { Message, PlanDay } from '@tendril/domain/records';

import type { PromptMessage } from '../../ai/ai-client';
import { formatPromptData } from '../../ai/format-prompt-data';
import { getSafetyInstruction } from '../../safety/safety-instruction';
import type { PromptContext } from '../prompt-context';
import type { Turn } from '../turn/turn';
import { COMPANION_INSTRUCTIONS } from './companion-instructions';
import { limitHistoryLength } from './limit-history-length';
import { getStageInstructions } from './stage-instructions';
import { getStyleInstructions } from './style-instructions';

function describeDay({ dayNumber, topic, title, exercise, stepSuggestions }: PlanDay): object {
  const { title: exerciseTitle, summary: exerciseSummary } = EXERCISES[exercise.exerciseId];
  return { dayNumber, topic, title, exerciseTitle, exerciseSummary, stepSuggestions };
}

function formatConversation(turn: Turn, transition: ScriptTransition | null): string {
  const { conversation, day } = turn;
  const [openStep] = getOpenSteps(turn);
  return formatPromptData('conversation', {
    kind: conversation.kind,
    stage: conversation.stage,
    question: openStep?.text ?? null,
    isScriptContinuing: transition !== null,
    day: day && describeDay(day),
  });
}

function formatMessage({ role, text }: Message): PromptMessage {
  return role === 'user'
    ? { role, content: formatPromptData('message', text) }
    : { role: 'assistant', content: text };
}

/** The chat templates of some self-hosted models reject two turns of one role in a row. */
function mergeAdjacentRoles(messages: PromptMessage[]): PromptMessage[] {
  const merged: PromptMessage[] = [];
  for (const { role, content } of messages) {
    const previous = merged.at(-1);
    if (previous?.role === role) previous.content += `\n${content}`;
    else merged.push({ role, content });
  }
  return merged;
}

/** The system message holds only our own text. Whatever came from the user follows it as data. */
export function buildReplyPrompt(
  turn: Turn,
  transition: ScriptTransition | null,
  { facts, history }: PromptContext,
  now: Date,
): PromptMessage[] {
  // A preference that this message states already applies to its reply.
  const profile = { ...turn.profile, ...transition?.preferences };
  const { displayName, tone, replyLength, timezone } = profile;
  const instructions = [
    COMPANION_INSTRUCTIONS,
    getStyleInstructions(profile),
    getSafetyInstruction(profile, now),
    // Last, because it forbids a question where the safety instruction would allow one.
    getStageInstructions(turn.conversation, transition),
  ];
  const data = [
    formatPromptData('user', { name: displayName, tone, replyLength }),
    formatPromptData('memories', facts),
    formatPromptData('now', describeLocalTime(now, timezone)),
    formatConversation(turn, transition),
  ];
  return mergeAdjacentRoles([
    { role: 'system', content: instructions.filter(Boolean).join('\n\n') },
    { role: 'user', content: data.join('\n') },
    ...[...limitHistoryLength(history), turn.message].map(formatMessage),
  ]);
}
