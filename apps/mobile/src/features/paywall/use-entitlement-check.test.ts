import { act, renderHook, waitFor } from '@testing-library/react-native';

import { showToast } from '@/components/toast';
import { watchConnectivity } from '@/lib/connectivity';

import { createFakeDeviceServices } from '../../../../../test/fakes/fake-device-services';
import { setDeviceState } from '../../../../../test/support/device/set-device-state';
import { createServicesWrapper } from '../../../../../test/support/render-with-services';
import { useEntitlementCheck } from './use-entitlement-check';

let mockIsSynced = true;
jest.mock('@/features/account/profile-data', () => ({
  useProfile: () => ({ data: { id: 'uid-1' }, isSynced: mockIsSynced }),
}));
jest.mock('@/components/toast', () => ({ showToast: jest.fn() }));

watchConnectivity();

it('checks once, when the server first answers', () => {
  const services = createFakeDeviceServices();
  mockIsSynced = false;
  const { rerender } = renderHook(useEntitlementCheck, {
    wrapper: createServicesWrapper(services),
  });
  expect(services.billing.getEntitlement).not.toHaveBeenCalled();

  for (const isSynced of [true, false, true]) {
    mockIsSynced = isSynced;
    rerender(undefined);
  }

  expect(services.billing.getEntitlement).toHaveBeenCalledTimes(1);
});

it('repeats, without a message, a check that a lost connection interrupted', async () => {
  const services = createFakeDeviceServices();
  const failedCheck = Promise.reject(new Error('Network failure'));
  services.billing.getEntitlement.mockReturnValueOnce(failedCheck);
  mockIsSynced = true;
  renderHook(useEntitlementCheck, { wrapper: createServicesWrapper(services) });
  setDeviceState({ isConnected: false });
  await act(() => Promise.allSettled([failedCheck]));

  setDeviceState({ isConnected: true });

  expect(services.billing.getEntitlement).toHaveBeenCalledTimes(2);
  expect(showToast).not.toHaveBeenCalled();
});

it('shows a message when the check fails', async () => {
  const services = createFakeDeviceServices();
  services.billing.getEntitlement.mockRejectedValue(new Error('Store failure'));
  mockIsSynced = true;

  renderHook(useEntitlementCheck, { wrapper: createServicesWrapper(services) });

  await waitFor(() => {
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Nothing has changed'));
  });
});
