import { OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import type { IdentityProviders } from '@/lib/services';

/** The Auth emulator accepts JSON claims in place of a signed ID token. */
export function createEmulatorIdentityProviders(): IdentityProviders {
  return {
    getAvailableProviders: () =>
      Promise.resolve(Platform.OS === 'ios' ? ['apple', 'google'] : ['google']),
    requestCredential: (providerId) => {
      const idToken = JSON.stringify({
        sub: `${providerId}-user`,
        email: `${providerId}-user@example.com`,
        email_verified: true,
      });
      return Promise.resolve(new OAuthProvider(`${providerId}.com`).credential({ idToken }));
    },
    requestAppleAuthorizationCode: () => Promise.resolve('emulator-authorization-code'),
  };
}
