import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { OAuthProvider, type AuthCredential } from 'firebase/auth';

/** Returns null when the user cancels. */
async function promptForAppleSignIn(
  options: AppleAuthentication.AppleAuthenticationSignInOptions,
): Promise<AppleAuthentication.AppleAuthenticationCredential | null> {
  try {
    return await AppleAuthentication.signInAsync(options);
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : null;
    if (code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export async function requestAppleCredential(): Promise<AuthCredential | null> {
  // Apple receives the digest and Firebase the original; the Expo module hashes nothing.
  const rawNonce = randomUUID();
  const response = await promptForAppleSignIn({
    requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  if (!response) return null;
  if (!response.identityToken) throw new Error('The Apple response has no identityToken');
  return new OAuthProvider('apple.com').credential({ idToken: response.identityToken, rawNonce });
}

export async function requestAppleAuthorizationCode(): Promise<string | null> {
  const response = await promptForAppleSignIn({ requestedScopes: [] });
  return response?.authorizationCode ?? null;
}
