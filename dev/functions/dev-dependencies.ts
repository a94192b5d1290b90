import { addDays } from 'date-fns/addDays';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { AiError, type AiClient } from '../../services/functions/src/ai/ai-client';
import { createOpenAiClient } from '../../services/functions/src/ai/openai-client';
import { createSmtpMailer } from '../../services/functions/src/auth/smtp-mailer';
import type { Dependencies } from '../../services/functions/src/dependencies';
import { requireVariable, type Environment } from '../../services/functions/src/lib/environment';
import { DevStateStore } from '../stack/dev-state';
import { readDevAiConfig } from './dev-ai-config';
import { fakePurchaseVerifier } from './fake-purchase-verifier';
import { createScriptedAiClient } from './scripted-ai/scripted-ai-client';

export interface DevDependencies extends Dependencies {
  state: DevStateStore;
  modelName: string | null;
}

function addFailureSwitch(aiClient: AiClient, state: DevStateStore): AiClient {
  function requireWorkingClient(): AiClient {
    if (state.readValue('isModelFailing')) throw new AiError('unavailable');
    return aiClient;
  }
  return {
    async *streamText(request) {
      yield* requireWorkingClient().streamText(request);
    },
    generateJson: async (request) => requireWorkingClient().generateJson(request),
    transcribeAudio: async (request) => requireWorkingClient().transcribeAudio(request),
  };
}

export function createDevDependencies(environment: Environment): DevDependencies {
  const app = initializeApp();
  const state = new DevStateStore(requireVariable(environment, 'DEV_STATE_DIRECTORY'));
  const aiConfig = readDevAiConfig(environment);
  const aiClient = aiConfig ? createOpenAiClient(aiConfig) : createScriptedAiClient();
  return {
    state,
    modelName: aiConfig?.chat.model ?? null,
    firestore: getFirestore(app),
    auth: getAuth(app),
    aiClient: addFailureSwitch(aiClient, state),
    mailer: createSmtpMailer({
      smtpUrl: requireVariable(environment, 'SMTP_URL'),
      from: 'Tendril <hello@example.com>',
    }),
    purchaseVerifier: fakePurchaseVerifier,
    appleTokenRevoker: { revokeToken: () => Promise.resolve() },
    clock: { getNow: () => addDays(new Date(), state.readValue('clockOffsetDays')) },
    maxSignInCodesPerHour: Number.MAX_SAFE_INTEGER,
  };
}
