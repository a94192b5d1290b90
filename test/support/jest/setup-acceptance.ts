// `killApp` unmounts synchronously. The library's own cleanup lets a snapshot arrive in between.
import '@testing-library/react-native/dont-cleanup-after-each';

import { configure } from '@testing-library/react-native';

import { killApp } from '../app/render-app';

jest.mock('zustand', () => jest.requireActual('../app/zustand-mock'));

// The presets replace these with mocks.
Object.assign(globalThis, networkGlobals);

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // Listeners and replies update the app at any time, as on a phone, and not only inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  testBackend.resetDependencies();
});

afterEach(killApp);
