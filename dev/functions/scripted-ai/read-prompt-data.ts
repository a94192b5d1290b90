import type { z } from 'zod';

import type { TextRequest } from '../../../services/functions/src/ai/ai-client';

/** The values of the request's data blocks called `name`, in order. */
export function readAllPromptData<T>(
  { messages }: TextRequest,
  name: string,
  schema: z.ZodType<T>,
): T[] {
  const prompt = messages.map(({ content }) => content).join('\n');
  const matches = prompt.matchAll(new RegExp(`(?<=<data name="${name}">)[^<]*(?=</data>)`, 'g'));
  return [...matches].map(([json]) => schema.parse(JSON.parse(json)));
}

/** The value of the request's last data block called `name`. */
export function readPromptData<T>(request: TextRequest, name: string, schema: z.ZodType<T>): T {
  const value = readAllPromptData(request, name, schema).at(-1);
  if (value === undefined) throw new Error(`The prompt has no data block named ${name}`);
  return value;
}
