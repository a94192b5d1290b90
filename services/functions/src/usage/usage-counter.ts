import type { Profile } from '@tendril/domain/records';
import { getLocalDate } from '@tendril/domain/time';
import { FieldPath, type Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { requireProfile } from '../lib/require-profile';
import { getProfileRef, getUserCollection } from '../lib/user-refs';
import {
  addUsage,
  createEmptyCounter,
  findUsageRefusal,
  type Usage,
  type UsageCost,
} from './usage-limits';

// UTC-12 and UTC+14: the sign of an `Etc` zone is inverted.
const WESTERNMOST_TIME_ZONE = 'Etc/GMT+12';
const EASTERNMOST_TIME_ZONE = 'Etc/GMT-14';

interface StoredUsage extends Usage {
  profile: Profile;
  /** Undefined while today has no counter. */
  counterUpdateTime: Timestamp | undefined;
}

/**
 * Reads the profile and today's counter. Each calendar date has one counter that is never reset,
 * so switching between time zones only returns to counters that are already used.
 */
export async function readUsage(
  context: UserContext,
  transaction: Transaction,
): Promise<StoredUsage> {
  const now = context.clock.getNow();
  // At most three dates are current somewhere. Reading all saves waiting for the profile's zone.
  const [profileSnapshot, currentCounters] = await Promise.all([
    transaction.get(getProfileRef(context)),
    getUserCollection(context, 'usageCounters')
      .where(FieldPath.documentId(), '>=', getLocalDate(now, WESTERNMOST_TIME_ZONE))
      .where(FieldPath.documentId(), '<=', getLocalDate(now, EASTERNMOST_TIME_ZONE))
      .get(),
  ]);
  const profile = requireProfile(profileSnapshot);
  const localDate = getLocalDate(now, profile.timezone);
  const snapshot = currentCounters.docs.find(({ id }) => id === localDate);
  const counter = { ...createEmptyCounter(localDate), ...snapshot?.data() };
  return { profile, counter, now, counterUpdateTime: snapshot?.updateTime };
}

/** Needs `runOptimisticTransaction`: the write fails when the counter has changed since `usage`. */
export function recordUsage(
  context: UserContext,
  transaction: Transaction,
  usage: StoredUsage,
  cost: UsageCost,
): void {
  const { id, ...fields } = addUsage(usage, cost);
  const counterRef = getUserCollection(context, 'usageCounters').doc(id);
  const lastUpdateTime = usage.counterUpdateTime;
  if (lastUpdateTime) transaction.update(counterRef, fields, { lastUpdateTime });
  else transaction.create(counterRef, { id, ...fields });
}

/** Like `recordUsage`, but throws a `Refusal` when a limit does not allow `cost`. */
export function chargeUsage(
  context: UserContext,
  transaction: Transaction,
  usage: StoredUsage,
  cost: UsageCost,
): void {
  const refusal = findUsageRefusal(usage, cost);
  if (refusal) throw refusal;
  recordUsage(context, transaction, usage, cost);
}
