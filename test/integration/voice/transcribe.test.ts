import { transcribe } from '../../../services/functions/src/voice/transcribe';
import { createVoiceFunctions } from '../../../services/functions/src/voice/voice-functions';
import { createTestDependencies, createTestUser } from '../../support/integration';

const REQUEST = {
  audioBase64: Buffer.from('audio').toString('base64'),
  mimeType: 'audio/mp4',
} as const;

it('sends the decoded audio to the model', async () => {
  const user = await createTestUser();

  await transcribe(user, REQUEST);

  expect(user.aiClient.transcriptionRequests).toEqual([
    { audio: Buffer.from('audio'), mimeType: 'audio/mp4' },
  ]);
});

it('returns empty text for a blank transcript', async () => {
  const user = await createTestUser();
  user.aiClient.setAnswer('transcription', ' \n ');

  expect(await transcribe(user, REQUEST)).toEqual({ text: '' });
});

it('sends no audio without AI consent', async () => {
  const user = await createTestUser({ aiConsentVersion: null });

  await expect(transcribe(user, REQUEST)).rejects.toMatchObject({ reason: 'consentRequired' });

  expect(user.aiClient.transcriptionRequests).toEqual([]);
});

it('is deployed with a concurrency at which the largest recordings fit in memory', () => {
  const { __endpoint: endpoint } = createVoiceFunctions(createTestDependencies).transcribe;

  expect(endpoint).toMatchObject({ concurrency: 16, availableMemoryMb: 1024 });
});
