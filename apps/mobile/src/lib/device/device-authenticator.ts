import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceAuthenticator } from '../services';

const MAX_BLUR_INTENSITY = 1;

/** iOS blurs its snapshot. Android blanks it only through FLAG_SECURE, which blocks screenshots. */
function setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isEnabled
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}

export function createDeviceAuthenticator(): DeviceAuthenticator {
  return {
    isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
    setAppSwitcherProtection,
  };
}
