import { ignoreMissingUser } from '../auth/ignore-missing-user';
import type { Dependencies, UserContext } from '../dependencies';
import { logFailure } from '../lib/log-failure';
import { readPages } from '../lib/read-pages';
import { deleteUserTree, eraseAccount } from './erase-account';
import { getTombstones } from './tombstones';

const PAGE_SIZE = 20;

async function purgeAccount(context: UserContext): Promise<void> {
  const { auth, firestore, uid } = context;
  try {
    if (await ignoreMissingUser(auth.getUser(uid))) {
      // A surviving Auth user can hold a fresh ID token, so the tombstone's delay starts again.
      await eraseAccount(context);
      return;
    }
    await deleteUserTree(context);
    await getTombstones(firestore).doc(uid).delete();
  } catch (error) {
    // The tombstone stays, so a later run retries this account.
    logFailure('purgeAccount', error);
  }
}

/** Repeats each due deletion, which removes whatever a failure or a late write left behind. */
export async function purgeDeletedAccounts(dependencies: Dependencies): Promise<void> {
  const dueTombstones = getTombstones(dependencies.firestore)
    .where('purgeAt', '<=', dependencies.clock.getNow())
    .orderBy('purgeAt');
  for await (const page of readPages(dueTombstones, PAGE_SIZE)) {
    await Promise.all(page.map(({ id }) => purgeAccount({ ...dependencies, uid: id })));
  }
}
