import { requireVariable, type Environment } from '../lib/environment';

export interface ModelEndpoint {
  baseUrl: string;
  apiKey: string;
  model: string;
}

export interface AiConfig {
  chat: ModelEndpoint;
  screeningModel: string;
  transcription: ModelEndpoint;
}

function readEndpoint(environment: Environment, prefix: string): ModelEndpoint {
  return {
    baseUrl: requireVariable(environment, `${prefix}_BASE_URL`),
    apiKey: requireVariable(environment, `${prefix}_API_KEY`),
    model: requireVariable(environment, `${prefix}_MODEL`),
  };
}

/** No variable has a default host: with an empty base URL the library would call OpenAI's. */
export function readAiConfig(environment: Environment): AiConfig {
  const screeningVariable = environment.AI_SCREENING_MODEL ? 'AI_SCREENING_MODEL' : 'AI_MODEL';
  return {
    chat: readEndpoint(environment, 'AI'),
    screeningModel: requireVariable(environment, screeningVariable),
    transcription: readEndpoint(environment, 'TRANSCRIPTION'),
  };
}
