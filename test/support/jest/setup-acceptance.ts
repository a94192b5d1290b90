// `killApp` unmounts synchronously. The library's own cleanup lets a snapshot arrive in between.
import '@testing-library/react-native/dont-cleanup-after-each';

import { configure } from '@testing-library/react-native';

import { killApp, loadRoutes } from '../app/render-app';
import { failOnConsoleOutput } from './fail-on-console-output';

// With an empty cache, compiling the app takes longer than a test may.
const COMPILE_TIMEOUT_MS = 900_000;

jest.mock('zustand', () => jest.requireActual('../app/zustand-mock'));
// Its Android build requires the native module at import.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// The presets replace these with mocks.
Object.assign(globalThis, networkGlobals);

configure({ asyncUtilTimeout: 15_000 });

// Listeners and replies update the app at any time, as on a phone, and not only inside `act`.
// An asynchronous `act` turns React's warning back on until it has settled.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
failOnConsoleOutput(['was not wrapped in act']);

beforeAll(loadRoutes, COMPILE_TIMEOUT_MS);

beforeEach(() => {
  testBackend.resetDependencies();
});

afterEach(killApp);
