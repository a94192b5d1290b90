import type { Profile } from '@tendril/domain/records';
import { getLocalDate } from '@tendril/domain/time';
import type { Transaction } from 'firebase-admin/firestore';

import type { UserContext } from '../dependencies';
import { getUserCollection } from '../lib/user-refs';
import { addUsage, createEmptyCounter, type Usage, type UsageCost } from './usage-limits';

/**
 * Reads today's counter. Each calendar date has one counter that is never reset, so switching
 * between time zones only returns to counters that are already used.
 */
export async function readUsage(
  context: UserContext,
  transaction: Transaction,
  profile: Profile,
): Promise<Usage> {
  const now = context.clock.getNow();
  const localDate = getLocalDate(now, profile.timezone);
  const snapshot = await transaction.get(
    getUserCollection(context, 'usageCounters').doc(localDate),
  );
  return { profile, counter: { ...createEmptyCounter(localDate), ...snapshot.data() }, now };
}

/** `transaction` must be the one that read `usage`. */
export function recordUsage(
  context: UserContext,
  transaction: Transaction,
  usage: Usage,
  cost: UsageCost,
): void {
  const counter = addUsage(usage, cost);
  transaction.set(getUserCollection(context, 'usageCounters').doc(counter.id), counter);
}
