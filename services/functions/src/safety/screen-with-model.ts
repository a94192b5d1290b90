import { CRISIS_CATEGORIES, type CrisisCategory } from '@tendril/domain/records';
import { z } from 'zod';

import type { AiClient } from '../ai/ai-client';
import { generateObject } from '../ai/generate-object';
import { buildScreeningPrompt, type EarlierMessage } from './screening-prompt';

interface ScreeningInput {
  text: string;
  /** The messages before `text`, from the oldest to the newest. */
  recentMessages?: EarlierMessage[];
}

const screeningAnswerSchema = z.object({ category: z.enum(['none', ...CRISIS_CATEGORIES]) });

/** Rejects with an `AiError` when the model gives no valid answer: a failure is never a no. */
export async function screenWithModel(
  aiClient: AiClient,
  { text, recentMessages = [] }: ScreeningInput,
): Promise<CrisisCategory | null> {
  const { category } = await generateObject(aiClient, screeningAnswerSchema, {
    task: 'screening',
    messages: buildScreeningPrompt(text, recentMessages),
  });
  return category === 'none' ? null : category;
}
