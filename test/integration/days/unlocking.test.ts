import { getDayId } from '@tendril/domain/ids';
import { getDaysPath, getProfilePath, getUserCollectionPath } from '@tendril/domain/paths';
import { millisecondsInDay } from 'date-fns/constants';

import { syncAccount } from '../../../services/functions/src/account/sync-account';
import { syncEntitlement } from '../../../services/functions/src/billing/sync-entitlement';
import { unlockDays } from '../../../services/functions/src/days/unlock-days';
import { getProfileRef } from '../../../services/functions/src/lib/user-refs';
import { seedUser, type TestUser, type UserOptions } from '../../support/integration';
import { createIsolatedDependencies } from '../../support/isolated-dependencies';
import { setUpPlan, SUGGESTED_STEP } from './set-up-plan';

/** A user, by default a subscriber in New York, who completes Day 1 at `completedAt`. */
async function completeFirstDay(options?: UserOptions, completedAt = '2027-01-09T10:00-05:00') {
  const dependencies = createIsolatedDependencies();
  dependencies.clock.setNow(completedAt);
  const defaults = { isSubscriber: true, timezone: 'America/New_York' };
  const user = await seedUser(dependencies, { ...defaults, ...options });
  const { seedSession, submitStep, readDay } = await setUpPlan(user);
  await seedSession('smallStep');
  await submitStep(SUGGESTED_STEP);
  return { user, readState: async (dayNumber: number) => (await readDay(dayNumber))?.state };
}

function syncInTimeZone(user: TestUser, timezone = user.profile.timezone) {
  return syncAccount(user, { timezone, country: null });
}

describe.each<[string, (user: TestUser) => Promise<unknown>]>([
  ['unlockDays', unlockDays],
  ['syncAccount', syncInTimeZone],
  ['syncEntitlement', (user) => syncEntitlement(user, { receipt: null })],
])('%s', (_name, applyUnlocking) => {
  it.each([
    ['America/New_York', '2027-03-14T01:00-05:00', '2027-03-15T00:00-04:00'],
    ['Australia/Lord_Howe', '2027-04-04T01:00+11:00', '2027-04-05T00:00+10:30'],
    ['Asia/Kathmandu', '2027-01-09T23:59+05:45', '2027-01-10T00:00+05:45'],
  ])('unlocks exactly at midnight in %s', async (timezone, completedAt, midnight) => {
    const { user, readState } = await completeFirstDay({ timezone }, completedAt);

    user.clock.setNow(new Date(Date.parse(midnight) - 1));
    await applyUnlocking(user);
    const stateBeforeMidnight = await readState(2);
    user.clock.setNow(midnight);
    await applyUnlocking(user);

    expect([stateBeforeMidnight, await readState(2)]).toEqual(['locked', 'available']);
  });

  it('unlocks only one day after skipped days', async () => {
    const { user, readState } = await completeFirstDay();
    user.clock.advanceBy(4 * millisecondsInDay);

    await applyUnlocking(user);
    await applyUnlocking(user);

    expect([await readState(2), await readState(3)]).toEqual(['available', 'locked']);
  });

  it.each([
    ['a free user', false],
    ['an expired subscription', true],
  ])('keeps a due day locked for %s', async (_case, isSubscriber) => {
    const { user, readState } = await completeFirstDay({ isSubscriber });
    user.clock.advanceBy(365 * millisecondsInDay);

    await applyUnlocking(user);

    expect(await readState(2)).toBe('locked');
  });
});

describe('a change of time zone', () => {
  it.each([
    ['does not unlock early after a flight east', 'Asia/Tokyo', '2027-01-09T23:00-05:00', 'locked'],
    [
      'does not delay after a flight west',
      'Pacific/Honolulu',
      '2027-01-10T00:00-05:00',
      'available',
    ],
  ])('%s', async (_title, timezone, now, expected) => {
    const { user, readState } = await completeFirstDay();
    await syncInTimeZone(user, timezone);
    user.clock.setNow(now);

    await syncInTimeZone(user, timezone);

    expect(await readState(2)).toBe(expected);
  });
});

describe('a run of unlockDays', () => {
  it('does not process a free user’s due plan a second time', async () => {
    const { user } = await completeFirstDay({ isSubscriber: false });
    user.clock.advanceBy(millisecondsInDay);
    const runTransaction = jest.spyOn(user.firestore, 'runTransaction');

    await unlockDays(user);
    await unlockDays(user);

    expect(runTransaction).toHaveBeenCalledTimes(1);
  });

  it('skips a plan whose account is being deleted', async () => {
    const { user, readState } = await completeFirstDay();
    await getProfileRef(user).delete();
    user.clock.advanceBy(millisecondsInDay);

    await unlockDays(user);

    expect(await readState(2)).toBe('locked');
  });

  it('unlocks more due plans than one transaction holds', async () => {
    const planCount = 150;
    const dependencies = createIsolatedDependencies();
    const { firestore, clock } = dependencies;
    const profile = { isSubscriber: true, subscriptionExpiresAt: new Date('2100') };
    const plan = { planNumber: 1, completedDayCount: 1, nextUnlockAt: clock.getNow() };
    const day = { dayNumber: 2, state: 'locked', startedAt: null };
    const batch = firestore.batch();
    for (const uid of Array.from({ length: planCount }, (_, index) => `user-${index}`)) {
      batch.set(firestore.doc(getProfilePath(uid)), profile);
      batch.set(firestore.collection(getUserCollectionPath(uid, 'plans')).doc('plan'), plan);
      batch.set(firestore.collection(getDaysPath(uid, 'plan')).doc(getDayId('plan', 2)), day);
    }
    await batch.commit();

    await unlockDays(dependencies);

    const { size } = await firestore
      .collectionGroup('days')
      .where('state', '==', 'available')
      .get();
    expect(size).toBe(planCount);
  });
});
