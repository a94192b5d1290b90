import { isAvailableAsync as isAppleAvailable } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import type { IdentityProviderId, IdentityProviders } from '../services';
import { requestAppleAuthorizationCode, requestAppleCredential } from './apple-sign-in';
import { requestGoogleCredential, type GoogleClientIds } from './google-sign-in';

function isGoogleConfigured({ webClientId, iosClientId }: GoogleClientIds): boolean {
  return Boolean(webClientId) && (Platform.OS !== 'ios' || Boolean(iosClientId));
}

export function createIdentityProviders(googleClientIds: GoogleClientIds): IdentityProviders {
  return {
    getAvailableProviders: async () => {
      const providerIds: IdentityProviderId[] = [];
      if (await isAppleAvailable()) providerIds.push('apple');
      if (isGoogleConfigured(googleClientIds)) providerIds.push('google');
      return providerIds;
    },
    requestCredential: (providerId) =>
      providerId === 'apple' ? requestAppleCredential() : requestGoogleCredential(googleClientIds),
    requestAppleAuthorizationCode,
  };
}
