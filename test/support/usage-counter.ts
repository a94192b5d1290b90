import type { UsageCounter } from '@tendril/domain/records';
import { getLocalDate } from '@tendril/domain/time';

import { getUserCollection } from '../../services/functions/src/lib/user-refs';
import { seedRecords } from './seeds';
import type { TestUser } from './test-dependencies';

function getCounterId(user: TestUser) {
  return getLocalDate(user.clock.getNow(), user.profile.timezone);
}

/** The usage counter of the user's current local date. */
export async function readCounter(user: TestUser) {
  return (await getUserCollection(user, 'usageCounters').doc(getCounterId(user)).get()).data();
}

export function seedCounter(user: TestUser, fields: Partial<UsageCounter>) {
  return seedRecords(user, 'usageCounters', [
    { id: getCounterId(user), messagesSent: 0, modelCallCount: 0, hasCrisis: false, ...fields },
  ]);
}

/** The `recentCallTimesMs` of `callCount` calls at the user's current time. */
export function buildCallTimes(user: TestUser, callCount: number) {
  return Array.from({ length: callCount }, () => user.clock.getNow().getTime());
}
