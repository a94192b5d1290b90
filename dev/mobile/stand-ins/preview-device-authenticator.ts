import type { DeviceAuthenticator } from '@/lib/services';

/** The browser's confirmation dialog replaces the biometric prompt. */
export function createPreviewDeviceAuthenticator(): DeviceAuthenticator {
  return {
    isAvailable: () => Promise.resolve(true),
    authenticateUser: (promptMessage) => Promise.resolve(window.confirm(promptMessage)),
    setAppSwitcherProtection: () => Promise.resolve(),
  };
}
