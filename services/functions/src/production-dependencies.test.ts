import { deleteApp, getApps } from 'firebase-admin/app';

import { createProductionDependencies } from './production-dependencies';

const ENVIRONMENT = {
  AI_BASE_URL: 'https://models.example.com/v1',
  AI_API_KEY: 'chat-key',
  AI_MODEL: 'chat-model',
  TRANSCRIPTION_BASE_URL: 'https://speech.example.com/v1',
  TRANSCRIPTION_API_KEY: 'speech-key',
  TRANSCRIPTION_MODEL: 'speech-model',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'hello@example.com',
  WEB_API_KEY: 'web-key',
};

afterEach(() => Promise.all(getApps().map(deleteApp)));

it.each(Object.keys(ENVIRONMENT))('names %s when it is blank', (name) => {
  expect(() => createProductionDependencies({ ...ENVIRONMENT, [name]: ' ' })).toThrow(name);
});

it('reads the hourly limit of sign-in codes', () => {
  const environment = { ...ENVIRONMENT, MAX_SIGN_IN_CODES_PER_HOUR: '250' };

  expect(createProductionDependencies(environment).maxSignInCodesPerHour).toBe(250);
});

it.each(['0', '-5', '1,000', 'many'])('rejects "%s" as the hourly limit', (value) => {
  const environment = { ...ENVIRONMENT, MAX_SIGN_IN_CODES_PER_HOUR: value };

  expect(() => createProductionDependencies(environment)).toThrow('MAX_SIGN_IN_CODES_PER_HOUR');
});

it('refuses a receipt of the fake store', async () => {
  const { purchaseVerifier } = createProductionDependencies(ENVIRONMENT);
  const receipt = `uid=user-1&planId=monthly&purchasedAt=${new Date().toISOString()}`;

  expect(await purchaseVerifier.verifyReceipt('user-1', receipt)).toBeNull();
});
