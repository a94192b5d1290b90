import { millisecondsInHour } from 'date-fns/constants';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

import { deleteAccount } from '../../../services/functions/src/account/delete-account';
import { purgeDeletedAccounts } from '../../../services/functions/src/account/purge-deleted-accounts';
import { syncAccount } from '../../../services/functions/src/account/sync-account';
import { seedUser, type TestUser } from '../../support/integration';
import { createIsolatedDependencies } from '../../support/isolated-dependencies';
import { seedUserTree } from '../../support/seed-user-tree';
import { createSignInFlow } from '../auth/sign-in-flow';

let user: TestUser;
let tombstonePath: string;

async function listDocumentPaths(parent: Firestore | DocumentReference): Promise<string[]> {
  const paths: string[] = [];
  for (const collection of await parent.listCollections()) {
    for (const document of await collection.listDocuments()) {
      paths.push(document.path, ...(await listDocumentPaths(document)));
    }
  }
  return paths;
}

/** The Auth user, and every document of the database but the anonymous sign-in counters. */
async function listRemainingRecords() {
  const { users } = await user.auth.getUsers([{ uid: user.uid }, { email: user.email }]);
  const paths = await listDocumentPaths(user.firestore);
  return [
    ...users.map(({ uid }) => `auth/${uid}`),
    ...paths.filter((path) => !path.startsWith('signInCounters/')),
  ];
}

async function signInByEmail() {
  const { sendCode, submitCode } = createSignInFlow(user, user.email);
  await sendCode();
  await submitCode();
  return (await user.auth.getUserByEmail(user.email)).uid;
}

function requestDeletion(appleAuthorizationCode: string | null = null) {
  return deleteAccount(user, { appleAuthorizationCode }, 'id-token');
}

function purgeAfterHours(hourCount: number) {
  user.clock.advanceBy(hourCount * millisecondsInHour);
  return purgeDeletedAccounts(user);
}

beforeEach(async () => {
  user = await seedUser(createIsolatedDependencies());
  tombstonePath = `accountDeletions/${user.uid}`;
  await Promise.all([seedUserTree(user), signInByEmail()]);
});

afterEach(() => jest.restoreAllMocks());

describe('deleteAccount', () => {
  it('leaves only the tombstone in Firestore and Auth', async () => {
    await requestDeletion();

    expect(await listRemainingRecords()).toEqual([tombstonePath]);
  });

  it('keeps a token that is still valid from creating the profile again', async () => {
    await requestDeletion();

    const sync = syncAccount(user, { timezone: 'UTC', country: null });

    await expect(sync).rejects.toMatchObject({ reason: 'accountDeleted' });
  });

  it('revokes Apple’s token while the Auth user still exists', async () => {
    const revocations: string[][] = [];
    user.appleTokenRevoker.revokeToken = async (code, idToken) => {
      revocations.push([code, idToken, (await user.auth.getUser(user.uid)).uid]);
    };

    await requestDeletion('apple-code');

    expect(revocations).toEqual([['apple-code', 'id-token', user.uid]]);
  });

  it('deletes the account when Apple’s revocation fails', async () => {
    user.appleTokenRevoker.revokeToken = () => Promise.reject(new Error('Unavailable'));

    await requestDeletion('apple-code');

    expect(await listRemainingRecords()).toEqual([tombstonePath]);
  });
});

describe('a deletion during which Auth failed', () => {
  beforeEach(async () => {
    jest.spyOn(user.auth, 'deleteUser').mockRejectedValueOnce(new Error('Unavailable'));
    await requestDeletion();
  });

  it('still deletes the user’s documents', async () => {
    expect(await user.firestore.collection('users').listDocuments()).toEqual([]);
  });

  it('gives the next email sign-in a new uid', async () => {
    expect(await signInByEmail()).not.toBe(user.uid);
  });

  it('is finished by the purge, which keeps the tombstone until new tokens expire', async () => {
    await purgeAfterHours(2);

    expect(await listRemainingRecords()).toEqual([tombstonePath]);
  });
});

describe('purgeDeletedAccounts', () => {
  it('keeps the tombstone while an ID token can be valid', async () => {
    await requestDeletion();

    await purgeAfterHours(1);

    expect(await listRemainingRecords()).toEqual([tombstonePath]);
  });

  it('leaves nothing of a deletion that failed halfway', async () => {
    jest.spyOn(user.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Unavailable'));
    await requestDeletion();

    await purgeAfterHours(2);

    expect(await listRemainingRecords()).toEqual([]);
  });

  it('leaves nothing of what a running call wrote after the deletion', async () => {
    await requestDeletion();
    await seedUserTree(user);

    await purgeAfterHours(2);

    expect(await listRemainingRecords()).toEqual([]);
  });

  it('keeps the tombstone when the purge itself fails', async () => {
    await requestDeletion();
    jest.spyOn(user.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Unavailable'));

    await purgeAfterHours(2);

    expect(await listRemainingRecords()).toEqual([tombstonePath]);
  });

  it('keeps other accounts', async () => {
    const { uid } = await seedUser(user);
    await requestDeletion();

    await purgeAfterHours(2);

    expect(await listRemainingRecords()).toEqual([
      `users/${uid}`,
      `users/${uid}/conversations/free`,
    ]);
  });
});
