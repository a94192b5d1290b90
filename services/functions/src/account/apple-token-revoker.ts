import type { AppleTokenRevoker } from '../dependencies';

const IDENTITY_TOOLKIT_ORIGIN = 'https://identitytoolkit.googleapis.com';
const REVOCATION_TIMEOUT_MS = 8000;

interface RevokerConfig {
  /** The Firebase project's web API key. */
  apiKey: string;
  origin?: string;
}

/** Firebase exchanges the authorization code with Apple, using the project's Apple provider key. */
export function createAppleTokenRevoker({
  apiKey,
  origin = IDENTITY_TOOLKIT_ORIGIN,
}: RevokerConfig): AppleTokenRevoker {
  const url = new URL('/v2/accounts:revokeToken', origin);
  url.searchParams.set('key', apiKey);
  return {
    async revokeToken(authorizationCode, idToken) {
      const { ok, status } = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({
          providerId: 'apple.com',
          tokenType: 'CODE',
          token: authorizationCode,
          idToken,
        }),
        signal: AbortSignal.timeout(REVOCATION_TIMEOUT_MS),
      });
      if (!ok) {
        throw Object.assign(new Error(`revokeToken returned HTTP ${status}`), { code: status });
      }
    },
  };
}
