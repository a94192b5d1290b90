import type { z } from 'zod';

import type { TextRequest } from '../../../services/functions/src/ai/ai-client';

/** The value of the request's last data block called `name`. */
export function readPromptData<T>(
  { messages }: TextRequest,
  name: string,
  schema: z.ZodType<T>,
): T {
  const prompt = messages.map(({ content }) => content).join('\n');
  const json = [...prompt.matchAll(new RegExp(`<data name="${name}">([^<]*)</data>`, 'g'))].at(
    -1,
  )?.[1];
  if (json === undefined) throw new Error(`The prompt has no data block named ${name}`);
  return schema.parse(JSON.parse(json));
}
