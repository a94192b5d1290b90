import { seedUser, type UserOptions } from './seeds';
import { createTestDependencies, type TestUser } from './test-dependencies';

export * from './create-deferred';
export * from './crisis-texts';
export * from './model-requests';
export * from './read-records';
export * from './seeds';
export * from './test-dependencies';
export * from './usage-counter';

/** A new user with its own fakes. Pass it to a handler as the context. */
export function createTestUser(options?: UserOptions): Promise<TestUser> {
  return seedUser(createTestDependencies(), options);
}
