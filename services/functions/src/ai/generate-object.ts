import { z } from 'zod';

import { AiError, type AiClient, type TextRequest } from './ai-client';

/** Servers differ in the keywords that they accept, so sizes are checked only by `schema`. */
function buildJsonSchema(schema: z.ZodType): Record<string, unknown> {
  const { $schema: _dialect, ...jsonSchema } = z.toJSONSchema(schema, {
    override: ({ jsonSchema: node }) => {
      delete node.minLength;
      delete node.maxLength;
      delete node.minItems;
      delete node.maxItems;
    },
  });
  return jsonSchema;
}

/** Asks the model for an object of `schema`. Any other answer is an `invalidJson` error. */
export async function generateObject<T>(
  aiClient: AiClient,
  schema: z.ZodType<T>,
  request: TextRequest,
): Promise<T> {
  const answer = await aiClient.generateJson({ ...request, jsonSchema: buildJsonSchema(schema) });
  const result = schema.safeParse(answer);
  if (!result.success) throw new AiError('invalidJson');
  return result.data;
}
