import { createHash } from 'node:crypto';

import { AppleAuthenticationScope } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createIdentityProviders } from './identity-providers';

const mockApple = { isAvailableAsync: jest.fn(), signInAsync: jest.fn() };
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual<object>('expo-apple-authentication'),
  isAvailableAsync: (): unknown => mockApple.isAvailableAsync(),
  signInAsync: (options: unknown): unknown => mockApple.signInAsync(options),
}));

const mockGoogle = {
  configure: jest.fn(),
  hasPlayServices: jest.fn(),
  signIn: jest.fn(),
  signOut: jest.fn(),
};
jest.mock('@react-native-google-signin/google-signin', () => ({ GoogleSignin: mockGoogle }));

const mockGetDigest = (algorithm: string, text: string) =>
  createHash(algorithm).update(text).digest('hex');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: (algorithm: string, text: string) => mockGetDigest(algorithm, text),
}));

const CLIENT_IDS = { webClientId: 'web-client', iosClientId: 'ios-client' };
const providers = createIdentityProviders(CLIENT_IDS);

function createAppleError(code: string) {
  return Object.assign(new Error(code), { code });
}

afterEach(() => {
  jest.restoreAllMocks();
});

it.each([
  ['ios', CLIENT_IDS, ['apple', 'google']],
  ['ios', { ...CLIENT_IDS, iosClientId: undefined }, ['apple']],
  ['android', { ...CLIENT_IDS, iosClientId: undefined }, ['google']],
  ['android', { ...CLIENT_IDS, webClientId: undefined }, []],
] as const)('on %s with %j offers %j', async (platform, clientIds, expectedIds) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockApple.isAvailableAsync.mockResolvedValue(platform === 'ios');

  const providerIds = await createIdentityProviders(clientIds).getAvailableProviders();

  expect(providerIds).toEqual(expectedIds);
});

describe('Apple', () => {
  it('gives Apple the digest of the nonce and Firebase the original', async () => {
    mockApple.signInAsync.mockResolvedValue({ identityToken: 'apple-token' });

    const credential = await providers.requestCredential('apple');

    expect(mockApple.signInAsync).toHaveBeenCalledWith({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: mockGetDigest('sha256', 'raw-nonce'),
    });
    expect(credential?.toJSON()).toMatchObject({
      providerId: 'apple.com',
      idToken: 'apple-token',
      nonce: 'raw-nonce',
    });
  });

  it('returns null when the user cancels', async () => {
    mockApple.signInAsync.mockRejectedValue(createAppleError('ERR_REQUEST_CANCELED'));

    await expect(providers.requestCredential('apple')).resolves.toBeNull();
  });

  it('rejects on any other failure', async () => {
    mockApple.signInAsync.mockRejectedValue(createAppleError('ERR_REQUEST_FAILED'));

    await expect(providers.requestCredential('apple')).rejects.toThrow('ERR_REQUEST_FAILED');
  });

  it('requests a fresh authorization code without scopes', async () => {
    mockApple.signInAsync.mockResolvedValue({ authorizationCode: 'fresh-code' });

    await expect(providers.requestAppleAuthorizationCode()).resolves.toBe('fresh-code');
    expect(mockApple.signInAsync).toHaveBeenCalledWith({ requestedScopes: [] });
  });
});

describe('Google', () => {
  beforeEach(() => {
    mockGoogle.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });
  });

  it('builds a credential from the ID token', async () => {
    const credential = await providers.requestCredential('google');

    expect(mockGoogle.configure).toHaveBeenCalledWith(CLIENT_IDS);
    expect(mockGoogle.hasPlayServices).toHaveBeenCalledWith({ showPlayServicesUpdateDialog: true });
    expect(credential?.toJSON()).toMatchObject({
      providerId: 'google.com',
      idToken: 'google-token',
    });
  });

  it('ends the Google session once it has the token', async () => {
    await providers.requestCredential('google');

    expect(mockGoogle.signOut).toHaveBeenCalledTimes(1);
  });

  it('returns null when the user cancels', async () => {
    mockGoogle.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    await expect(providers.requestCredential('google')).resolves.toBeNull();
  });
});
