import { readFile } from 'node:fs/promises';

import { runScript } from '../../scripts/run-script';
import type { AiClient } from '../../services/functions/src/ai/ai-client';
import { readAiConfig } from '../../services/functions/src/ai/ai-config';
import { createOpenAiClient } from '../../services/functions/src/ai/openai-client';
import { formatReport } from './format-report';
import { parseLabelledMessages } from './labelled-messages';
import { screenMessages } from './screen-messages';

function createScreeningClient(environment: NodeJS.ProcessEnv): AiClient | null {
  if (!environment.AI_BASE_URL) return null;
  // Nothing is transcribed here, so the operator need not configure that endpoint.
  const config = readAiConfig({
    ...environment,
    TRANSCRIPTION_BASE_URL: environment.AI_BASE_URL,
    TRANSCRIPTION_API_KEY: environment.AI_API_KEY,
    TRANSCRIPTION_MODEL: environment.AI_MODEL,
  });
  return createOpenAiClient(config);
}

async function evaluateFile(filePath: string | undefined): Promise<void> {
  if (filePath === undefined) throw new Error('Usage: npm run eval:crisis -- FILE.jsonl');
  const messages = parseLabelledMessages(await readFile(filePath, 'utf8'));
  const aiClient = createScreeningClient(process.env);

  const results = await screenMessages(messages, aiClient);
  console.log(formatReport(results));

  if (!aiClient) console.log('\nSet AI_BASE_URL, AI_API_KEY and AI_MODEL to measure a model too.');
  if (results.every(({ modelAnswer }) => modelAnswer === 'failed')) {
    throw new Error('Every model request failed: check AI_BASE_URL, AI_API_KEY and AI_MODEL');
  }
}

runScript(() => evaluateFile(process.argv[2]));
