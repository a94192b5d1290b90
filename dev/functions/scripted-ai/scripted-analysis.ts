import { MAX_MEMORIES_PER_EXTRACTION } from '@tendril/domain/limits';
import type { CrisisCategory, ReplySuggestions } from '@tendril/domain/records';
import { normalizeText } from '@tendril/domain/text';
import { z } from 'zod';

import type { TextRequest } from '../../../services/functions/src/ai/ai-client';
import { readPromptData } from './read-prompt-data';
import { findTopics } from './topics';

// One indirect cue that the detector leaves to the model, so that this path can be tried.
const INDIRECT_CUE_PATTERN = /\b(tall|high)(est)? (bridge|building)/;

export function screenScriptedMessage(request: TextRequest): { category: CrisisCategory | 'none' } {
  const text = normalizeText(readPromptData(request, 'message', z.string()));
  return { category: INDIRECT_CUE_PATTERN.test(text) ? 'suicide' : 'none' };
}

export function buildScriptedSuggestions(request: TextRequest): ReplySuggestions {
  const messages = readPromptData(
    request,
    'messages',
    z.array(z.object({ role: z.string(), text: z.string() })),
  );
  const [topic] = findTopics(messages.findLast(({ role }) => role === 'user')?.text ?? '');
  return {
    followUps: topic ? ['I’m not sure', 'I just want to vent', 'Something else'] : [],
    exerciseId: topic?.exerciseId ?? null,
  };
}

export function extractScriptedFacts(request: TextRequest): {
  facts: { fact: string; messageIndex: number }[];
} {
  const knownFacts = readPromptData(request, 'knownFacts', z.array(z.string()));
  const messages = readPromptData(
    request,
    'messages',
    z.array(z.object({ index: z.number(), text: z.string() })),
  );
  const messageIndexByFact = new Map(
    messages.flatMap(({ index, text }) =>
      findTopics(text).map(({ fact }) => [fact, index] as const),
    ),
  );
  const facts = [...messageIndexByFact]
    .filter(([fact]) => !knownFacts.includes(fact))
    .map(([fact, messageIndex]) => ({ fact, messageIndex }));
  return { facts: facts.slice(0, MAX_MEMORIES_PER_EXTRACTION) };
}
