import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { readAiConfig } from './ai/ai-config';
import { createOpenAiClient } from './ai/openai-client';
import { createAppleTokenRevoker } from './account/apple-token-revoker';
import { createSmtpMailer } from './auth/smtp-mailer';
import type { Dependencies } from './dependencies';
import { requireVariable, type Environment } from './lib/environment';

const DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR = 1000;

function readSignInCodeLimit(environment: Environment): number {
  const value = environment.MAX_SIGN_IN_CODES_PER_HOUR?.trim();
  if (!value) return DEFAULT_MAX_SIGN_IN_CODES_PER_HOUR;
  if (!/^[1-9]\d*$/.test(value)) {
    throw new RangeError(`MAX_SIGN_IN_CODES_PER_HOUR must be a positive integer, got "${value}"`);
  }
  return Number(value);
}

/** Throws an error that names the first missing or invalid variable. */
export function createProductionDependencies(environment: Environment): Dependencies {
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    aiClient: createOpenAiClient(readAiConfig(environment)),
    mailer: createSmtpMailer({
      smtpUrl: requireVariable(environment, 'SMTP_URL'),
      from: requireVariable(environment, 'MAIL_FROM'),
    }),
    // No store is connected, so no receipt is valid. See docs/billing.md.
    purchaseVerifier: { verifyReceipt: () => Promise.resolve(null) },
    appleTokenRevoker: createAppleTokenRevoker({
      apiKey: requireVariable(environment, 'WEB_API_KEY'),
    }),
    clock: { getNow: () => new Date() },
    maxSignInCodesPerHour: readSignInCodeLimit(environment),
  };
}
