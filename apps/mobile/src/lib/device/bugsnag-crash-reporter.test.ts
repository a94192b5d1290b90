import Bugsnag from '@bugsnag/expo';
import { FirebaseError } from 'firebase/app';

import type { CrashReporter } from '../services';
import { createBugsnagCrashReporter } from './bugsnag-crash-reporter';

const API_KEY = '0123456789abcdef0123456789abcdef';
const PRIVATE_TEXT = 'sleepless sam@example.com users/uid-4711';
const PRIVATE_PATTERN = /sleepless|sam@example|uid-4711/;

// The real client builds each payload. Only its transport is replaced.
const mockDelivery = { sendEvent: jest.fn<undefined, [unknown]>(), sendSession: jest.fn() };
jest.mock('@bugsnag/delivery-expo', () => () => mockDelivery);

const mockDeviceId = 'cjld2cjxh0000qzrmn831i7rn';
jest.mock('expo-secure-store', () => ({ getItem: () => mockDeviceId }));

function getPayloadJson() {
  expect(mockDelivery.sendEvent).toHaveBeenCalledTimes(1);
  return JSON.stringify(mockDelivery.sendEvent.mock.lastCall?.[0]);
}

describe('with an API key', () => {
  let crashReporter: CrashReporter;

  beforeAll(() => {
    crashReporter = createBugsnagCrashReporter(API_KEY);
  });

  it('reports the operation and the Firebase code', () => {
    crashReporter.reportError('chatReply', new FirebaseError('functions/internal', PRIVATE_TEXT));

    const payloadJson = getPayloadJson();
    expect(payloadJson).toContain('"context":"chatReply"');
    expect(payloadJson).toContain('"errorMessage":"functions/internal"');
  });

  it('reports the stack', () => {
    crashReporter.reportError('chatReply', new Error('failed'));

    expect(getPayloadJson()).toContain('bugsnag-crash-reporter.test.ts');
  });

  describe.each([
    ['an error message', new Error(PRIVATE_TEXT)],
    ['a Firebase error message', new FirebaseError('permission-denied', PRIVATE_TEXT)],
    ['a message line that resembles a frame', new Error(`Woke\nat ${PRIVATE_TEXT} 3:15:00`)],
    ['a stack without frames', Object.assign(new Error(), { stack: `Error: ${PRIVATE_TEXT}` })],
    ['a cause', new Error('failed', { cause: new Error(PRIVATE_TEXT) })],
    ['a cause that is not an error', new Error('failed', { cause: { text: PRIVATE_TEXT } })],
    ['a thrown string', PRIVATE_TEXT],
    ['a thrown object', { text: PRIVATE_TEXT }],
    ['a thrown object with a name', { name: PRIVATE_TEXT, message: PRIVATE_TEXT }],
  ])('given text, an address and a uid in %s', (_description, error) => {
    it('omits them from a reported failure', () => {
      crashReporter.reportError('chatReply', error);

      expect(getPayloadJson()).not.toMatch(PRIVATE_PATTERN);
    });

    it('omits them from a crash', () => {
      ErrorUtils.getGlobalHandler()(error, true);

      expect(getPayloadJson()).not.toMatch(PRIVATE_PATTERN);
    });
  });

  it('sends no device id', () => {
    crashReporter.reportError('chatReply', new Error('failed'));

    expect(getPayloadJson()).not.toContain('"id":');
  });

  it('sends no breadcrumbs', () => {
    crashReporter.reportError('chatReply', new Error('failed'));

    expect(getPayloadJson()).toContain('"breadcrumbs":[]');
  });

  it('sends no session at launch', () => {
    expect(mockDelivery.sendSession).not.toHaveBeenCalled();
  });
});

describe('when Bugsnag cannot start', () => {
  afterEach(() => {
    jest.restoreAllMocks();
  });

  it('does not start it without an API key', () => {
    const start = jest.spyOn(Bugsnag, 'start');

    createBugsnagCrashReporter(undefined);

    expect(start).not.toHaveBeenCalled();
  });

  it('discards reports after a failed start', () => {
    const notify = jest.spyOn(Bugsnag, 'notify');
    jest.spyOn(Bugsnag, 'start').mockImplementation(() => {
      throw new Error('SecureStore is unavailable');
    });

    createBugsnagCrashReporter(API_KEY).reportError('chatReply', new Error('failed'));

    expect(notify).not.toHaveBeenCalled();
  });
});
