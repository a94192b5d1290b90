import { initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';

import { callFunction } from '../callable';
import { createServerBilling } from './server-billing';

jest.mock('../callable');

const functions = getFunctions(initializeApp({ projectId: 'demo-tendril-test' }));
const billing = createServerBilling(functions);

it('offers no plans', async () => {
  await expect(billing.getPlans()).resolves.toEqual([]);
});

it('rejects a purchase', async () => {
  await expect(billing.purchase('monthly')).rejects.toThrow('No store sells planId monthly');
});

it.each(['getEntitlement', 'restore'] as const)('answers %s from the server', async (method) => {
  const entitlement = { isSubscriber: true, planId: 'monthly', expiresAtMs: 1000 } as const;
  jest.mocked(callFunction).mockResolvedValue(entitlement);

  await expect(billing[method]()).resolves.toEqual(entitlement);
  expect(callFunction).toHaveBeenLastCalledWith(functions, 'syncEntitlement', { receipt: null });
});
