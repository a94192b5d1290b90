import type { z } from 'zod';

import { AiError, type AiClient, type AiErrorCode, type TextRequest } from '../ai/ai-client';
import { generateObject } from '../ai/generate-object';
import { buildDayPrompt } from './day-prompt';
import type { PlanInput } from './load-plan-input';
import { buildOutlinePrompt } from './outline-prompt';
import {
  dayScriptSchema,
  planOutlineSchema,
  type DayScript,
  type OutlineDay,
} from './plan-schemas';

const MAX_RETRY_COUNT = 2;
const INVALID_OUTPUT_CODES: AiErrorCode[] = ['invalidJson', 'truncated', 'empty', 'refused'];

export interface PlanContent {
  title: string;
  days: (OutlineDay & DayScript)[];
}

function isInvalidOutput(error: unknown): boolean {
  return error instanceof AiError && INVALID_OUTPUT_CODES.includes(error.code);
}

/** Asks for an outline, then for its ten days in parallel. All requests share the retries. */
export async function requestPlanContent(
  aiClient: AiClient,
  input: PlanInput,
): Promise<PlanContent> {
  const controller = new AbortController();
  let retryCount = 0;

  async function requestObject<T>(schema: z.ZodType<T>, request: TextRequest): Promise<T> {
    try {
      return await generateObject(aiClient, schema, { ...request, signal: controller.signal });
    } catch (error) {
      if (isInvalidOutput(error) && retryCount < MAX_RETRY_COUNT) {
        retryCount += 1;
        return requestObject(schema, request);
      }
      controller.abort();
      throw error;
    }
  }

  const outline = await requestObject(planOutlineSchema, {
    task: 'planOutline',
    messages: buildOutlinePrompt(input),
  });
  const days = await Promise.all(
    outline.days.map(async (day) => {
      const messages = buildDayPrompt(input, outline, day);
      return { ...day, ...(await requestObject(dayScriptSchema, { task: 'planDay', messages })) };
    }),
  );
  return { title: outline.title, days };
}
