import { seedUser, type UserOptions } from './seeds';
import { createTestDependencies, type TestUser } from './test-dependencies';

export * from './seeds';
export * from './test-dependencies';

/** A new user with its own fakes. Pass it to a handler as the context. */
export function createTestUser(options?: UserOptions): Promise<TestUser> {
  return seedUser(createTestDependencies(), options);
}
