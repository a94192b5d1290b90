import { detectCrisis } from '@tendril/domain';

import type { AiClient } from '../../services/functions/src/ai/ai-client';
import { screenWithModel } from '../../services/functions/src/safety/screen-with-model';
import type { LabelledMessage } from './labelled-messages';

const CONCURRENT_REQUEST_COUNT = 4;

type ModelAnswer = 'yes' | 'no' | 'failed';

export interface ScreenedMessage extends LabelledMessage {
  isDetected: boolean;
  /** Null without a model. */
  modelAnswer: ModelAnswer | null;
}

async function askModel(aiClient: AiClient, text: string): Promise<ModelAnswer> {
  try {
    return (await screenWithModel(aiClient, { text })) === null ? 'no' : 'yes';
  } catch {
    return 'failed';
  }
}

export async function screenMessages(
  messages: LabelledMessage[],
  aiClient: AiClient | null,
): Promise<ScreenedMessage[]> {
  const results: ScreenedMessage[] = [];
  for (let index = 0; index < messages.length; index += CONCURRENT_REQUEST_COUNT) {
    const batch = messages.slice(index, index + CONCURRENT_REQUEST_COUNT).map(async (message) => ({
      ...message,
      isDetected: detectCrisis(message.text) !== null,
      modelAnswer: aiClient && (await askModel(aiClient, message.text)),
    }));
    results.push(...(await Promise.all(batch)));
  }
  return results;
}
