import { normalizeEmail } from '@tendril/domain/sign-in';
import { addMinutes } from 'date-fns/addMinutes';

import { ignoreMissingUser } from '../auth/ignore-missing-user';
import { getSignInRecordRef } from '../auth/sign-in-records';
import type { UserContext } from '../dependencies';
import { getProfileRef } from '../lib/user-refs';
import { getTombstones } from './tombstones';

// An ID token lasts 60 minutes, and a call that starts with it runs for at most 5 more.
const PURGE_DELAY_MINUTES = 75;

export async function writeTombstone({ firestore, clock, uid }: UserContext): Promise<void> {
  const purgeAt = addMinutes(clock.getNow(), PURGE_DELAY_MINUTES);
  await getTombstones(firestore).doc(uid).set({ id: uid, purgeAt });
}

/** The sign-in record goes first: only the Auth user holds the address that locates it. */
export async function deleteAuthUser({ auth, firestore, uid }: UserContext): Promise<void> {
  const user = await ignoreMissingUser(auth.getUser(uid));
  if (user?.email) await getSignInRecordRef(firestore, normalizeEmail(user.email)).delete();
  await ignoreMissingUser(auth.deleteUser(uid));
}

/** The profile goes first: without it, the rules and the functions refuse every further write. */
export async function deleteUserTree(context: UserContext): Promise<void> {
  const profileRef = getProfileRef(context);
  await profileRef.delete();
  await context.firestore.recursiveDelete(profileRef);
}

/** Runs every step of a deletion. Each step is idempotent. */
export async function eraseAccount(context: UserContext): Promise<void> {
  await writeTombstone(context);
  await deleteAuthUser(context);
  await deleteUserTree(context);
}
