import type { CallableRequest } from '@tendril/domain/callables';

import type { UserContext } from '../dependencies';
import { logFailure } from '../lib/log-failure';
import { deleteAuthUser, deleteUserTree, writeTombstone } from './erase-account';

/**
 * Succeeds once the tombstone is written, because `purgeDeletedAccounts` repeats whatever fails
 * after it. `idToken` is the caller's ID token, which Apple's revocation requires.
 */
export async function deleteAccount(
  context: UserContext,
  { appleAuthorizationCode }: CallableRequest<'deleteAccount'>,
  idToken: string | undefined,
): Promise<null> {
  await writeTombstone(context);
  if (appleAuthorizationCode !== null && idToken !== undefined) {
    await context.appleTokenRevoker
      .revokeToken(appleAuthorizationCode, idToken)
      .catch((error: unknown) => logFailure('revokeToken', error));
  }
  await deleteAuthUser(context).catch((error: unknown) => logFailure('deleteAuthUser', error));
  await deleteUserTree(context).catch((error: unknown) => logFailure('deleteUserTree', error));
  return null;
}
