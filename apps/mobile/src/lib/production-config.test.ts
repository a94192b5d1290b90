import { readProductionConfig } from './production-config';

const REQUIRED_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'tendril-example',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'web-key',
};

beforeEach(() => {
  Object.assign(process.env, REQUIRED_VARIABLES);
});

it('needs only the Firebase project and its key', () => {
  expect(readProductionConfig().firebaseOptions).toEqual({
    projectId: 'tendril-example',
    apiKey: 'web-key',
  });
});

it.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is blank', (name) => {
  Object.assign(process.env, { [name]: ' ' });

  expect(readProductionConfig).toThrow(name);
});
