import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { PLAN_DAY_COUNT } from './limits';
import { getLocalDate } from './time';
import { canUnlockDay, getProgressAfterDay } from './unlocking';

const NOW = new Date('2027-01-10T08:00Z');
const SUBSCRIBER = { isSubscriber: true, subscriptionExpiresAt: new Date('2100') };
const DUE_PLAN = { planNumber: 1, nextUnlockAt: new Date('2027-01-10T00:00Z') };
const LOCKED_DAY = { dayNumber: 2, state: 'locked', startedAt: null } as const;

describe('getProgressAfterDay', () => {
  it('schedules the next day for local midnight', () => {
    expect(getProgressAfterDay(3, NOW, 'Asia/Tokyo')).toEqual({
      status: 'active',
      completedDayCount: 3,
      nextUnlockAt: new Date('2027-01-11T00:00+09:00'),
    });
  });

  it('finishes the plan after the last day', () => {
    expect(getProgressAfterDay(PLAN_DAY_COUNT, NOW, 'UTC')).toEqual({
      status: 'finished',
      completedDayCount: PLAN_DAY_COUNT,
      nextUnlockAt: null,
    });
  });
});

describe('canUnlockDay', () => {
  it.each([
    ['a free user', { isSubscriber: false, subscriptionExpiresAt: null }],
    ['a subscription that has just expired', { isSubscriber: true, subscriptionExpiresAt: NOW }],
  ])('keeps a due day locked for %s', (_case, profile) => {
    expect(canUnlockDay(profile, DUE_PLAN, LOCKED_DAY, NOW)).toBe(false);
  });

  it('unlocks a day that became due before the purchase', () => {
    const plan = { ...DUE_PLAN, nextUnlockAt: null };

    expect(canUnlockDay(SUBSCRIBER, plan, LOCKED_DAY, NOW)).toBe(true);
  });

  it.each(['available', 'completed'] as const)('leaves a day that is %s', (state) => {
    expect(canUnlockDay(SUBSCRIBER, DUE_PLAN, { ...LOCKED_DAY, state }, NOW)).toBe(false);
  });

  it('unlocks exactly when the date has changed where the previous day was completed', () => {
    const instants = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });
    const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const delaysMs = fc.nat({ max: 3 * millisecondsInDay });

    fc.assert(
      fc.property(instants, timeZones, delaysMs, (completedAt, timeZone, delayMs) => {
        const plan = { planNumber: 1, ...getProgressAfterDay(1, completedAt, timeZone) };
        const now = new Date(completedAt.getTime() + delayMs);
        const isLaterDate = getLocalDate(now, timeZone) > getLocalDate(completedAt, timeZone);

        expect(canUnlockDay(SUBSCRIBER, plan, LOCKED_DAY, now)).toBe(isLaterDate);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
