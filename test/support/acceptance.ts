import {
  seedIntro,
  seedPlan,
  seedUser,
  type PlanOptions,
  type SeededPlan,
  type UserOptions,
} from './seeds';
import type { TestDependencies, TestUser } from './test-dependencies';

export * from './app/controls';
export { killApp, renderApp } from './app/render-app';
export * from './app/stored-text';
export * from './create-deferred';
export * from './device/return-from-background';
export * from './device/set-device-state';
export * from './read-records';
export * from './seeds';
export * from './usage-counter';
export type { TestUser };

export type TestMember = TestUser & SeededPlan;

/** What the functions run with. Each test gets new fakes. */
export function getBackend(): TestDependencies {
  return testBackend.getDependencies();
}

/** A user with a profile and AI consent, before the intro. */
export function createTestUser(options?: UserOptions): Promise<TestUser> {
  return seedUser(getBackend(), options);
}

/** A user with a finished intro and a plan, for whom the app opens on Home. */
export async function createTestMember(
  userOptions?: UserOptions,
  planOptions?: PlanOptions,
): Promise<TestMember> {
  const user = await createTestUser(userOptions);
  const [seededPlan] = await Promise.all([seedPlan(user, planOptions), seedIntro(user)]);
  return { ...user, ...seededPlan };
}
