import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { refreshEntitlement } from '../../services/functions/src/billing/entitlements';
import type { SignInCommand, TestLoginId } from '../dev-commands';
import { seedHistory } from './history/seed-history';
import type { SeedScope } from './seed-scope';
import { seedUser } from './seed-user';

interface Persona {
  displayName: string;
  completedDayCount: number;
  daysSinceLastSession: number;
  /** Negative for a lapsed subscription; null for a user who never subscribed. */
  daysUntilExpiry: number | null;
}

const PERSONAS: Record<Exclude<TestLoginId, 'new'>, Persona> = {
  free: {
    displayName: 'Alex',
    completedDayCount: 1,
    daysSinceLastSession: 1,
    daysUntilExpiry: null,
  },
  subscriber: {
    displayName: 'Maya',
    completedDayCount: 3,
    daysSinceLastSession: 1,
    daysUntilExpiry: 28,
  },
  lapsed: {
    displayName: 'Noor',
    completedDayCount: 5,
    daysSinceLastSession: 4,
    daysUntilExpiry: -2,
  },
  finished: {
    displayName: 'Sam',
    completedDayCount: 10,
    daysSinceLastSession: 0,
    daysUntilExpiry: 22,
  },
};

/** Returns the uid of the command's address, and seeds its account first if it has none. */
export async function ensureTestLogin(
  scope: Omit<SeedScope, 'uid'>,
  { loginId, email, timezone }: SignInCommand,
): Promise<string> {
  const [existingUser] = (await scope.auth.getUsers([{ email }])).users;
  if (existingUser) return existingUser.uid;
  if (loginId === 'new') return (await scope.auth.createUser({ email, emailVerified: true })).uid;

  const { displayName, completedDayCount, daysSinceLastSession, daysUntilExpiry } =
    PERSONAS[loginId];
  const now = scope.clock.getNow();
  const lastSessionAt = subDays(now, daysSinceLastSession);
  const user = await seedUser(
    { ...scope, clock: { getNow: () => lastSessionAt } },
    {
      email,
      timezone,
      displayName,
      isSubscriber: daysUntilExpiry !== null,
      subscriptionExpiresAt: daysUntilExpiry === null ? null : addDays(now, daysUntilExpiry),
      createdAt: subDays(lastSessionAt, completedDayCount - 1),
    },
  );
  await seedHistory(user, completedDayCount);
  // Applies the expiry and the unlocking that became due after the last session.
  await refreshEntitlement({ ...scope, uid: user.uid });
  return user.uid;
}
