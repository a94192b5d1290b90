import type { Conversation, PlanDay } from '@tendril/domain/records';

import type { UserContext } from '../dependencies';
import { getDaysCollection } from '../lib/user-refs';

/** Null unless `conversation` is a session. A day's content never changes, so it needs no lock. */
export async function loadSessionDay(
  context: UserContext,
  { planId, dayId }: Conversation,
): Promise<PlanDay | null> {
  if (planId === null || dayId === null) return null;
  const snapshot = await getDaysCollection(context, planId).doc(dayId).get();
  return snapshot.data() ?? null;
}
