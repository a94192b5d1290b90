import { MAX_MEMORIES_PER_EXTRACTION, MAX_MEMORY_LENGTH } from '@tendril/domain/limits';
import type { Memory } from '@tendril/domain/records';
import { collapseWhitespace, normalizeText } from '@tendril/domain/text';
import { z } from 'zod';

import { AiError, type AiClient } from '../ai/ai-client';
import { generateObject } from '../ai/generate-object';
import { hashText } from '../lib/hash-text';
import { isUsableModelText } from '../safety/is-usable-model-text';
import { buildMemoryPrompt, type SourceMessage } from './memory-prompt';

export type ExtractedFact = Pick<Memory, 'id' | 'fact' | 'sourceMessageId'>;

const factsSchema = z.object({
  facts: z.array(z.object({ fact: z.string(), messageIndex: z.number() })),
});

/** Equal facts get equal ids, so a repeat is found even when the prompt did not list the first. */
function getMemoryId(fact: string): string {
  const comparableFact = normalizeText(fact.replace(/\p{P}/gu, ' '));
  return hashText(comparableFact).slice(0, 32);
}

/** Asks the model for new facts. An unusable fact is dropped and spares the others. */
export async function requestFacts(
  aiClient: AiClient,
  sourceMessages: SourceMessage[],
  knownFacts: string[],
  timeZone: string,
): Promise<ExtractedFact[]> {
  if (sourceMessages.length === 0) return [];
  const answer = await generateObject(aiClient, factsSchema, {
    task: 'memories',
    messages: buildMemoryPrompt(sourceMessages, knownFacts, timeZone),
  }).catch((error: unknown) => {
    // The same messages would be refused at every later call, so they count as holding no facts.
    if (error instanceof AiError && error.code === 'refused') return { facts: [] };
    throw error;
  });

  const usedIds = new Set(knownFacts.map(getMemoryId));
  const facts: ExtractedFact[] = [];
  for (const item of answer.facts) {
    const fact = collapseWhitespace(item.fact);
    const id = getMemoryId(fact);
    const sourceMessage = sourceMessages[item.messageIndex];
    if (!sourceMessage || usedIds.has(id) || !isUsableModelText(fact, MAX_MEMORY_LENGTH)) continue;
    usedIds.add(id);
    facts.push({ id, fact, sourceMessageId: sourceMessage.id });
  }
  return facts.slice(0, MAX_MEMORIES_PER_EXTRACTION);
}
