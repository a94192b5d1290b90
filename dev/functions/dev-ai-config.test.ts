import { readDevAiConfig } from './dev-ai-config';

const LOCAL_MODEL = { AI_BASE_URL: 'http://localhost:11434/v1', AI_MODEL: 'local-model' };

it.each([{}, { AI_BASE_URL: '' }])('selects the scripted stand-in for %j', (environment) => {
  expect(readDevAiConfig(environment)).toBeNull();
});

it('transcribes on the chat server by default', () => {
  expect(readDevAiConfig(LOCAL_MODEL)?.transcription.baseUrl).toBe(LOCAL_MODEL.AI_BASE_URL);
});

it('keeps the chat key from a separate transcription server', () => {
  const config = readDevAiConfig({
    ...LOCAL_MODEL,
    AI_API_KEY: 'chat-key',
    TRANSCRIPTION_BASE_URL: 'http://localhost:8000/v1',
  });

  expect(config?.transcription.apiKey).toBe('none');
});

it('names AI_MODEL when only the server is set', () => {
  expect(() => readDevAiConfig({ AI_BASE_URL: LOCAL_MODEL.AI_BASE_URL })).toThrow('AI_MODEL');
});
