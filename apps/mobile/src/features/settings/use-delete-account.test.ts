import { renderHook } from '@testing-library/react-native';

import { showToast } from '@/components/toast';

import { createFakeDeviceServices } from '../../../../../test/fakes/fake-device-services';
import { useDeleteAccount } from './use-delete-account';

let mockServices = createFakeDeviceServices();
const mockAuth = {
  currentUser: { providerData: [{ providerId: 'google.com' }] },
  authStateReady: () => Promise.resolve(),
};
const mockCallServer = jest.fn(() => Promise.resolve({ data: null }));
const mockSignOut = jest.fn();

jest.mock('firebase/functions', () => ({ httpsCallable: () => mockCallServer }));
jest.mock('@/components/toast', () => ({ showToast: jest.fn() }));
jest.mock('@/features/account/use-sign-out', () => ({ useSignOut: () => mockSignOut }));
jest.mock('@/lib/services', () => ({
  useServices: () => ({ ...mockServices, firebase: { auth: mockAuth } }),
}));

beforeEach(() => {
  mockServices = createFakeDeviceServices();
});

function deleteAccount(providerId = 'google.com') {
  mockAuth.currentUser = { providerData: [{ providerId }] };
  return renderHook(useDeleteAccount).result.current();
}

it('signs out and says so once the server has answered', async () => {
  await deleteAccount();

  expect(mockCallServer).toHaveBeenCalledWith({ appleAuthorizationCode: null });
  expect(mockSignOut).toHaveBeenCalledTimes(1);
  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('has been deleted'));
});

it('stays signed in and claims nothing when the call fails', async () => {
  mockCallServer.mockRejectedValueOnce(new Error('Network failure'));

  await expect(deleteAccount()).rejects.toThrow('Network failure');

  expect(mockSignOut).not.toHaveBeenCalled();
  expect(showToast).not.toHaveBeenCalled();
});

describe('for an Apple user', () => {
  it('sends a fresh authorization code', async () => {
    mockServices.identityProviders.requestAppleAuthorizationCode.mockResolvedValue('fresh-code');

    await deleteAccount('apple.com');

    expect(mockCallServer).toHaveBeenCalledWith({ appleAuthorizationCode: 'fresh-code' });
  });

  it('deletes nothing when the Apple prompt is cancelled', async () => {
    mockServices.identityProviders.requestAppleAuthorizationCode.mockResolvedValue(null);

    await deleteAccount('apple.com');

    expect(mockCallServer).not.toHaveBeenCalled();
  });

  it('deletes without a code when the phone cannot get one', async () => {
    const { requestAppleAuthorizationCode } = mockServices.identityProviders;
    requestAppleAuthorizationCode.mockRejectedValue(new Error('Unavailable on Android'));

    await deleteAccount('apple.com');

    expect(mockCallServer).toHaveBeenCalledWith({ appleAuthorizationCode: null });
  });
});
