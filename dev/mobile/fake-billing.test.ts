import { callFunction } from '@/lib/callable';
import type { FirebaseClient } from '@/lib/services';

import { createFakeBilling } from './fake-billing';

jest.mock('@/lib/callable', () => ({ callFunction: jest.fn() }));

// The fake store reads only the current uid, and `callFunction` is mocked.
const firebase = { auth: { currentUser: { uid: 'sam' } } } as FirebaseClient;
const WEEKLY_RECEIPT: unknown = expect.stringContaining('uid=sam&planId=weekly&');

function getRequests() {
  return jest.mocked(callFunction).mock.calls.map(([, , request]) => request);
}

describe('the fake store', () => {
  it('sends the receipt of a purchase to the server', async () => {
    await createFakeBilling(firebase).purchase('weekly');

    expect(getRequests()).toEqual([{ receipt: WEEKLY_RECEIPT }]);
  });

  it.each(['pending', 'cancelled'] as const)('sends no receipt when %s', async (outcome) => {
    const billing = createFakeBilling(firebase);
    billing.setNextOutcome(outcome);

    expect(await billing.purchase('weekly')).toBe(outcome);
    expect(getRequests()).toEqual([]);
  });

  it('fails only the next purchase', async () => {
    const billing = createFakeBilling(firebase);
    billing.setNextOutcome('failed');

    await expect(billing.purchase('weekly')).rejects.toThrow('declined');
    expect(await billing.purchase('weekly')).toBe('purchased');
  });

  it('completes a pending purchase on restore', async () => {
    const billing = createFakeBilling(firebase);
    billing.setNextOutcome('pending');
    await billing.purchase('weekly');

    await billing.restore();

    expect(getRequests()).toEqual([{ receipt: WEEKLY_RECEIPT }]);
  });
});
