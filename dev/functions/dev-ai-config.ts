import { readAiConfig, type AiConfig } from '../../services/functions/src/ai/ai-config';
import type { Environment } from '../../services/functions/src/lib/environment';

/** Null without `AI_BASE_URL`. A local server needs no key, and transcribes unless told otherwise. */
export function readDevAiConfig(environment: Environment): AiConfig | null {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { AI_BASE_URL, AI_MODEL, AI_API_KEY = 'none' } = variables;
  if (!AI_BASE_URL) return null;
  return readAiConfig({
    AI_API_KEY,
    TRANSCRIPTION_BASE_URL: AI_BASE_URL,
    // The chat server's key is never sent to another server.
    TRANSCRIPTION_API_KEY: variables.TRANSCRIPTION_BASE_URL ? 'none' : AI_API_KEY,
    TRANSCRIPTION_MODEL: AI_MODEL,
    ...variables,
  });
}
