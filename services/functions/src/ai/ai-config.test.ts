import { readAiConfig } from './ai-config';

const ENVIRONMENT = {
  AI_BASE_URL: 'http://127.0.0.1:8000/v1',
  AI_API_KEY: 'chat-key',
  AI_MODEL: 'chat-model',
  TRANSCRIPTION_BASE_URL: 'http://127.0.0.1:8001/v1',
  TRANSCRIPTION_API_KEY: 'transcription-key',
  TRANSCRIPTION_MODEL: 'transcription-model',
};

it.each(Object.keys(ENVIRONMENT))('names %s when it is blank', (name) => {
  expect(() => readAiConfig({ ...ENVIRONMENT, [name]: ' ' })).toThrow(name);
});

it('screens with the chat model by default', () => {
  expect(readAiConfig(ENVIRONMENT).screeningModel).toBe('chat-model');
});

it('screens with AI_SCREENING_MODEL when it is set', () => {
  expect(readAiConfig({ ...ENVIRONMENT, AI_SCREENING_MODEL: 'small' }).screeningModel).toBe(
    'small',
  );
});
