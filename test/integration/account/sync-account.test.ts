import { randomUUID } from 'node:crypto';

import { millisecondsInDay } from 'date-fns/constants';

import { syncAccount } from '../../../services/functions/src/account/sync-account';
import {
  createTestDependencies,
  createTestUser,
  readConversation,
  readProfile,
} from '../../support/integration';

const NEW_YORK = { timezone: 'America/New_York', country: 'US' };
const KATHMANDU = { timezone: 'Asia/Kathmandu', country: 'NP' };

function createUserWithoutProfile() {
  return { ...createTestDependencies(), uid: randomUUID() };
}

describe('syncAccount', () => {
  it('creates a free profile without consent', async () => {
    const user = createUserWithoutProfile();

    await syncAccount(user, KATHMANDU);

    expect(await readProfile(user)).toMatchObject({
      ...KATHMANDU,
      isSubscriber: false,
      aiConsentVersion: null,
      createdAt: user.clock.getNow(),
    });
  });

  it('creates the free conversation', async () => {
    const user = createUserWithoutProfile();

    await syncAccount(user, KATHMANDU);

    expect(await readConversation(user)).toMatchObject({ kind: 'free', stage: 'open' });
  });

  it('returns the server’s time in the reported time zone', async () => {
    const user = await createTestUser(NEW_YORK);
    user.clock.setNow('2027-01-09T19:00Z');

    expect(await syncAccount(user, KATHMANDU)).toEqual({
      nowMs: Date.parse('2027-01-09T19:00Z'),
      localDate: '2027-01-10',
      nextMidnightMs: Date.parse('2027-01-11T00:00+05:45'),
    });
  });

  it('keeps an existing profile, with the country that the user chose', async () => {
    const user = await createTestUser({ ...NEW_YORK, country: 'CA', tone: 'playful' });

    await syncAccount(user, NEW_YORK);

    expect(await readProfile(user)).toEqual(user.profile);
  });

  it('updates the time zone and the country after a flight', async () => {
    const user = await createTestUser(NEW_YORK);

    await syncAccount(user, KATHMANDU);

    expect(await readProfile(user)).toMatchObject(KATHMANDU);
  });

  it('keeps the stored time zone when the reported one is unknown', async () => {
    const user = await createTestUser(NEW_YORK);

    await syncAccount(user, { timezone: 'Mars/Olympus', country: null });

    expect(await readProfile(user)).toMatchObject(NEW_YORK);
  });

  it('creates a profile for a phone with an unknown time zone and a numeric region', async () => {
    const user = createUserWithoutProfile();

    await syncAccount(user, { timezone: 'Mars/Olympus', country: '419' });

    expect(await readProfile(user)).toMatchObject({ timezone: 'UTC', country: null });
  });

  it('ends an expired subscription and keeps its expiry', async () => {
    const user = await createTestUser({ ...NEW_YORK, isSubscriber: true });
    user.clock.advanceBy(365 * millisecondsInDay);

    await syncAccount(user, NEW_YORK);

    expect(await readProfile(user)).toEqual({ ...user.profile, isSubscriber: false });
  });
});
