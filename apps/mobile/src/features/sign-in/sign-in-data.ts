import { signInWithCredential, signInWithCustomToken } from 'firebase/auth';
import { useEffect, useState } from 'react';

import { getRefusalReason, useCallable } from '@/lib/callable';
import { useServices, type IdentityProviderId } from '@/lib/services';

export function useRequestCode(): (email: string) => Promise<void> {
  const requestCode = useCallable('requestCode');
  return async (email) => {
    await requestCode({ email }).catch((error: unknown) => {
      // The code sent moments ago is still valid, so the request has achieved its purpose.
      if (getRefusalReason(error) !== 'resendTooSoon') throw error;
    });
  };
}

export function useSignInWithCode(): (email: string, code: string) => Promise<void> {
  const { auth } = useServices().firebase;
  const verifyCode = useCallable('verifyCode');
  return async (email, code) => {
    const { customToken } = await verifyCode({ email, code });
    await signInWithCustomToken(auth, customToken);
  };
}

/** The returned function resolves without signing in when the user cancels. */
export function useSignInWithProvider(): (providerId: IdentityProviderId) => Promise<void> {
  const { firebase, identityProviders } = useServices();
  return async (providerId) => {
    const credential = await identityProviders.requestCredential(providerId);
    if (credential) await signInWithCredential(firebase.auth, credential);
  };
}

export function useAvailableProviders(): IdentityProviderId[] {
  const { identityProviders, crashReporter } = useServices();
  const [providerIds, setProviderIds] = useState<IdentityProviderId[]>([]);

  useEffect(() => {
    identityProviders.getAvailableProviders().then(setProviderIds, (error: unknown) => {
      crashReporter.reportError('getAvailableProviders', error);
    });
  }, [identityProviders, crashReporter]);

  return providerIds;
}
