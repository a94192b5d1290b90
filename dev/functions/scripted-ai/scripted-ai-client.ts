import { setTimeout as delay } from 'node:timers/promises';

import {
  AiError,
  type AiClient,
  type AiTask,
  type TextRequest,
} from '../../../services/functions/src/ai/ai-client';
import {
  buildScriptedSuggestions,
  extractScriptedFacts,
  screenScriptedMessage,
} from './scripted-analysis';
import { buildScriptedDay, buildScriptedOutline } from './scripted-plan';
import { buildScriptedReply } from './scripted-reply';

const FIRST_WORD_DELAY_MS = 400;
const WORD_DELAY_MS = 35;
const PLAN_STEP_DELAY_MS = 1500;
const SCRIPTED_TRANSCRIPT = 'I’ve had a long day and my mind won’t slow down.';

const ANSWER_BUILDERS: Record<AiTask, (request: TextRequest) => unknown> = {
  reply: buildScriptedReply,
  screening: screenScriptedMessage,
  suggestions: buildScriptedSuggestions,
  memories: extractScriptedFacts,
  planOutline: buildScriptedOutline,
  planDay: buildScriptedDay,
};

/** Stands in for a model by matching keywords. It cannot hear: every recording has one transcript. */
export function createScriptedAiClient(): AiClient {
  return {
    async *streamText(request) {
      await delay(FIRST_WORD_DELAY_MS);
      for (const word of buildScriptedReply(request).split(/(?= )/)) {
        if (request.signal?.aborted) throw new AiError('aborted');
        yield word;
        await delay(WORD_DELAY_MS);
      }
    },

    async generateJson(request) {
      await delay(request.task.startsWith('plan') ? PLAN_STEP_DELAY_MS : FIRST_WORD_DELAY_MS);
      return ANSWER_BUILDERS[request.task](request);
    },

    transcribeAudio: () => delay(FIRST_WORD_DELAY_MS, SCRIPTED_TRANSCRIPT),
  };
}
