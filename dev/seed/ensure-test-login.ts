import type { SignInCommand } from '../dev-commands';
import { seedIntro } from './seed-conversation';
import { seedPlan } from './seed-plan';
import type { SeedScope } from './seed-scope';
import { seedUser } from './seed-user';

export async function ensureTestLogin(
  scope: Omit<SeedScope, 'uid'>,
  { loginId, email, timezone }: SignInCommand,
): Promise<string> {
  const [existingUser] = (await scope.auth.getUsers([{ email }])).users;
  if (existingUser) return existingUser.uid;
  if (loginId === 'new') return (await scope.auth.createUser({ email, emailVerified: true })).uid;
  const user = await seedUser(scope, {
    email,
    timezone,
    isSubscriber: loginId === 'subscriber' || loginId === 'finished',
  });
  await seedIntro(user);
  await seedPlan(user, {
    completedDayCount: { free: 1, subscriber: 3, lapsed: 5, finished: 10 }[loginId],
  });
  return user.uid;
}
