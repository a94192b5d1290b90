import { getTestLoginEmail, TEST_LOGINS } from '../dev-commands';
import { sendDevCommand } from './send-dev-command';
import type { Stack } from './stacks';

/** Creates every test login, so that each also works with its address and a mailed code. */
export async function seedTestLogins(stack: Stack): Promise<void> {
  const timezone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  for (const { id } of TEST_LOGINS) {
    const email = getTestLoginEmail(id);
    await sendDevCommand(stack, { name: 'signIn', loginId: id, email, timezone });
  }
}
