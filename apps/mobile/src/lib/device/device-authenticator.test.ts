import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceAuthenticator } from './device-authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

const authenticator = createDeviceAuthenticator();

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, true],
  [SecurityLevel.BIOMETRIC_STRONG, true],
])('at security level %i reports availability as %s', async (securityLevel, isAvailable) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(securityLevel);

  await expect(authenticator.isAvailable()).resolves.toBe(isAvailable);
});

it('prompts with the passcode fallback left on', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await expect(authenticator.authenticateUser('Unlock Tendril')).resolves.toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock Tendril' });
});

it('returns false when the user cancels', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  await expect(authenticator.authenticateUser('Unlock Tendril')).resolves.toBe(false);
});

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync', [1]],
  ['ios', false, 'disableAppSwitcherProtectionAsync', []],
  ['android', true, 'preventScreenCaptureAsync', []],
  ['android', false, 'allowScreenCaptureAsync', []],
] as const)(
  'on %s sets app switcher protection to %s with %s',
  async (platform, isEnabled, functionName, expectedArguments) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await authenticator.setAppSwitcherProtection(isEnabled);

    expect(jest.mocked(ScreenCapture)[functionName].mock.calls).toEqual([expectedArguments]);
  },
);
