import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { fakePurchaseVerifier } from '../../../dev/functions/fake-purchase-verifier';
import { runEntitlementCommand } from '../../../services/functions/src/billing/entitlement-command';
import { syncEntitlement } from '../../../services/functions/src/billing/sync-entitlement';
import { createTestUser, readProfile, type TestUser } from '../../support/integration';
import { setUpPlan } from '../days/set-up-plan';

const NOW = '2027-01-09T15:00:00.000Z';
const WEEK_END = '2027-01-16T15:00:00.000Z';

let user: TestUser;

function sendReceipt(planId: string, uid = user.uid) {
  return syncEntitlement(user, { receipt: `uid=${uid}&planId=${planId}&purchasedAt=${NOW}` });
}

beforeEach(async () => {
  user = { ...(await createTestUser()), purchaseVerifier: fakePurchaseVerifier };
  user.clock.setNow(NOW);
});

describe('syncEntitlement', () => {
  it('reports a free user', async () => {
    const entitlement = await syncEntitlement(user, { receipt: null });

    expect(entitlement).toEqual({ isSubscriber: false, planId: null, expiresAtMs: null });
  });

  it('stores a verified purchase on the profile', async () => {
    await sendReceipt('weekly');

    expect(await readProfile(user)).toMatchObject({
      isSubscriber: true,
      subscriptionPlanId: 'weekly',
      subscriptionExpiresAt: new Date(WEEK_END),
    });
  });

  it('refuses another user’s receipt', async () => {
    await expect(sendReceipt('weekly', 'other')).rejects.toMatchObject({
      reason: 'invalidReceipt',
    });
  });

  it('does not shorten an entitlement with a receipt that expires earlier', async () => {
    const entitlement = await sendReceipt('twelveWeek');

    expect(await sendReceipt('weekly')).toEqual(entitlement);
  });

  it('does not renew an expired entitlement from its old receipt', async () => {
    await sendReceipt('weekly');
    user.clock.advanceBy(millisecondsInWeek);

    expect(await sendReceipt('weekly')).toEqual({
      isSubscriber: false,
      planId: 'weekly',
      expiresAtMs: Date.parse(WEEK_END),
    });
  });

  it.each([
    ['unlocks a day that is already due', millisecondsInDay, 'available'],
    ['keeps tomorrow’s day locked', 0, 'locked'],
  ])('%s after a purchase', async (_title, delayMs, expected) => {
    const { readDay } = await setUpPlan(user, { completedDayCount: 1, isNextDayLocked: true });
    user.clock.advanceBy(delayMs);
    await syncEntitlement(user, { receipt: null });

    await sendReceipt('weekly');

    expect(await readDay(2)).toMatchObject({ state: expected });
  });
});

describe('the entitlement command', () => {
  it('shows an account by its address in any case', async () => {
    const output = await runEntitlementCommand(user, ['show', user.email.toUpperCase()]);

    expect(output).toBe('Never subscribed');
  });

  it('grants one billing period from now', async () => {
    const output = await runEntitlementCommand(user, ['grant', user.email, 'weekly']);

    expect(output).toBe(`Subscribed (weekly) until ${WEEK_END}`);
  });

  it('ends an entitlement now', async () => {
    await sendReceipt('monthly');

    await runEntitlementCommand(user, ['end', user.email]);

    const entitlement = await syncEntitlement(user, { receipt: null });
    expect(entitlement).toMatchObject({ isSubscriber: false, expiresAtMs: Date.parse(NOW) });
  });

  it.each([
    [[], 'Usage:'],
    [['grant', 'sam@example.com', 'yearly'], 'Usage:'],
    [['end', 'sam'], 'email must be exactly one address'],
    [['end', 'no-account@example.com'], 'No account has that address'],
  ])('rejects the arguments %j', async (commandArguments, expected) => {
    await expect(runEntitlementCommand(user, commandArguments)).rejects.toThrow(expected);
  });
});
