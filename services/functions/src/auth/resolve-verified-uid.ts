import type { Auth, UserRecord } from 'firebase-admin/auth';

import { eraseAccount } from '../account/erase-account';
import { getTombstones } from '../account/tombstones';
import type { Dependencies } from '../dependencies';
import { ignoreMissingUser } from './ignore-missing-user';

/** Auth assigns a random uid, so the tokens of a deleted account cannot reach the new one. */
async function createVerifiedUser(auth: Auth, email: string): Promise<string> {
  const user = await auth.createUser({ email, emailVerified: true });
  return user.uid;
}

/**
 * Anyone can register an unverified account under another person's address (pre-hijacking).
 * `emailVerified` is set last, so that the next sign-in repeats an interrupted run.
 */
async function revokeUnverifiedLogins(auth: Auth, user: UserRecord): Promise<void> {
  const providersToUnlink = user.providerData.map((provider) => provider.providerId);
  await auth.updateUser(user.uid, { providersToUnlink });
  await auth.revokeRefreshTokens(user.uid);
  // Unlinking the password provider can clear the address too.
  await auth.updateUser(user.uid, { email: user.email, emailVerified: true });
}

/** Returns the uid for an address whose ownership was just proven, creating the user if needed. */
export async function resolveVerifiedUid(
  dependencies: Dependencies,
  email: string,
): Promise<string> {
  const { auth, firestore } = dependencies;
  const user = await ignoreMissingUser(auth.getUserByEmail(email));
  if (!user) return createVerifiedUser(auth, email);

  const hasInterruptedDeletion = (await getTombstones(firestore).doc(user.uid).get()).exists;
  if (hasInterruptedDeletion) {
    await eraseAccount({ ...dependencies, uid: user.uid });
    return createVerifiedUser(auth, email);
  }
  if (!user.emailVerified) await revokeUnverifiedLogins(auth, user);
  return user.uid;
}
