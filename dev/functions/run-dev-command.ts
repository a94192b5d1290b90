import { HttpsError } from 'firebase-functions/https';

import { endEntitlement } from '../../services/functions/src/billing/entitlements';
import type { DevCommand, DevStatus } from '../dev-commands';
import { ensureTestLogin } from '../seed/ensure-test-login';
import type { DevDependencies } from './dev-dependencies';

/** `uid` is the caller's, when signed in. */
export async function runDevCommand(
  dependencies: DevDependencies,
  command: DevCommand,
  uid: string | undefined,
): Promise<DevStatus> {
  const { auth, clock, modelName, state } = dependencies;
  let customToken: string | null = null;
  switch (command.name) {
    case 'signIn':
      customToken = await auth.createCustomToken(await ensureTestLogin(dependencies, command));
      break;
    case 'advanceDay':
      state.writeValue('clockOffsetDays', state.readValue('clockOffsetDays') + 1);
      break;
    case 'expireSubscription':
      if (!uid) throw new HttpsError('unauthenticated', 'Sign in before expiring a subscription');
      await endEntitlement({ ...dependencies, uid });
      break;
    case 'setModelFailure':
      state.writeValue('isModelFailing', command.isFailing);
      break;
    case 'getStatus':
      break;
  }
  return {
    customToken,
    modelName,
    nowMs: clock.getNow().getTime(),
    clockOffsetDays: state.readValue('clockOffsetDays'),
    isModelFailing: state.readValue('isModelFailing'),
    latestSignInCode: state.readValue('latestSignInCode'),
  };
}
