import type { Entitlement } from '@tendril/domain/callables';
import { Platform } from 'react-native';

import type { BillingPlan, Services } from '@/lib/services';

type DeviceServices = Omit<Services, 'firebase'>;

/** Properties in place of methods, so that a test can pass one to `expect` unbound. */
type MockedMethods<Service> = {
  [Name in keyof Service]: Service[Name] extends (...parameters: infer Parameters) => infer Result
    ? jest.Mock<Result, Parameters>
    : never;
};

export type FakeDeviceServices = {
  [Name in keyof DeviceServices]: MockedMethods<DeviceServices[Name]>;
};

const NO_ENTITLEMENT: Entitlement = { isSubscriber: false, planId: null, expiresAtMs: null };

const BILLING_PLANS: BillingPlan[] = [
  { id: 'weekly', displayPrice: '$4.99' },
  { id: 'monthly', displayPrice: '$12.99' },
  { id: 'twelveWeek', displayPrice: '$29.99' },
];

function mockResolved<Result, Parameters extends unknown[]>(
  result: NoInfer<Result>,
): jest.Mock<Promise<Result>, Parameters> {
  return jest.fn<Promise<Result>, Parameters>(() => Promise.resolve(result));
}

/** Every method is a Jest mock that succeeds. A test overrides one with `mockResolvedValue`. */
export function createFakeDeviceServices(): FakeDeviceServices {
  return {
    billing: {
      getPlans: mockResolved(BILLING_PLANS),
      purchase: mockResolved('purchased'),
      restore: mockResolved(NO_ENTITLEMENT),
      getEntitlement: mockResolved(NO_ENTITLEMENT),
    },
    crashReporter: { reportError: jest.fn<undefined, [string, unknown]>() },
    identityProviders: {
      getAvailableProviders: mockResolved(Platform.OS === 'ios' ? ['apple', 'google'] : ['google']),
      requestCredential: mockResolved(null),
      requestAppleAuthorizationCode: mockResolved('apple-authorization-code'),
    },
    reminderScheduler: {
      getPermission: mockResolved('granted'),
      requestPermission: mockResolved('granted'),
      scheduleReminders: mockResolved(undefined),
      cancelReminders: mockResolved(undefined),
      addTapListener: jest.fn<() => void, [() => void]>(() => () => undefined),
      openSystemSettings: mockResolved(undefined),
    },
    fileAccess: {
      readRecording: mockResolved({ audioBase64: 'YXVkaW8=', mimeType: 'audio/mp4' }),
      deleteRecording: jest.fn<undefined, [string]>(),
      shareFile: mockResolved(undefined),
      deleteTemporaryFiles: jest.fn<undefined, []>(),
    },
    deviceAuthenticator: {
      isAvailable: mockResolved(true),
      authenticateUser: mockResolved(true),
      setAppSwitcherProtection: mockResolved(undefined),
    },
  };
}
