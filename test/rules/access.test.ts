import { FirebaseError } from 'firebase/app';
import {
  collectionGroup,
  deleteDoc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
  type DocumentData,
  type DocumentReference,
} from 'firebase/firestore';

import {
  getRef,
  getRefAtPath,
  PERMISSION_DENIED,
  seedDocumentAtPath,
  seedDocuments,
  setUpRulesEnvironment,
} from './rules-environment';
import { STORED_DOCUMENTS, type DocumentName } from './stored-documents';

const READ = ['get', 'list'];
const READ_AND_WRITE = ['create', 'get', 'list', 'update', 'delete'];

const OWNER_OPERATIONS: [DocumentName, string[]][] = [
  ['profile', ['get', 'update']],
  ['introAnswers', READ],
  ['usageCounter', READ],
  ['plan', READ],
  ['day', READ],
  ['conversation', READ],
  ['smallStep', [...READ, 'update']],
  ['memory', [...READ, 'update']],
  ['message', ['create', ...READ, 'update']],
  ['journalEntry', READ_AND_WRITE],
  ['moodRating', READ_AND_WRITE],
  ['exerciseFeedback', READ_AND_WRITE],
  ['replyReport', READ_AND_WRITE],
  ['safetyNote', READ_AND_WRITE],
  ['safetyContact', READ_AND_WRITE],
];
const DOCUMENT_NAMES = OWNER_OPERATIONS.map(([name]) => name);

async function isAllowed(operation: Promise<unknown>) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error instanceof FirebaseError && error.code === PERMISSION_DENIED.code) return false;
    throw error;
  }
}

/** Tries to create the absent document, then stores it and tries every other operation. */
async function listAllowedOperations(reference: DocumentReference, fields: DocumentData) {
  const canCreate = await isAllowed(setDoc(reference, fields));
  await seedDocumentAtPath(reference.path, fields);
  const results = {
    create: canCreate,
    get: await isAllowed(getDoc(reference)),
    list: await isAllowed(getDocs(reference.parent)),
    update: await isAllowed(updateDoc(reference, {})),
    delete: await isAllowed(deleteDoc(reference)),
  };
  return Object.entries(results).flatMap(([operation, result]) => (result ? [operation] : []));
}

/** The documents that a valid creation of `name` depends on. */
function getPrerequisites(name: DocumentName) {
  return (['profile', 'conversation'] as const).filter((prerequisite) => prerequisite !== name);
}

setUpRulesEnvironment();

describe('the owner', () => {
  it.each(OWNER_OPERATIONS)('has exactly these operations on %s: %j', async (name, expected) => {
    await seedDocuments(...getPrerequisites(name));

    const operations = await listAllowedOperations(getRef(name), STORED_DOCUMENTS[name].fields);

    expect(operations).toEqual(expected);
  });

  it('has no access to an unknown collection in their tree', async () => {
    await seedDocuments('profile');
    const reference = getRefAtPath(`${getRef('profile').path}/roles/admin`);

    expect(await listAllowedOperations(reference, {})).toEqual([]);
  });

  it.each(['messages', 'plans', 'journalEntries'])('cannot query all users’ %s', async (name) => {
    await seedDocuments('profile');
    const { firestore } = getRef('profile');

    await expect(getDocs(collectionGroup(firestore, name))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});

describe.each(['another user', 'a signed-out caller', 'an unverified address'] as const)(
  '%s',
  (caller) => {
    it.each(DOCUMENT_NAMES)('has no access to %s', async (name) => {
      await seedDocuments(...getPrerequisites(name));
      const reference = getRef(name, caller);

      expect(await listAllowedOperations(reference, STORED_DOCUMENTS[name].fields)).toEqual([]);
    });
  },
);

describe('a deleted account’s token', () => {
  it.each(DOCUMENT_NAMES.filter((name) => name !== 'profile'))(
    'has no access to %s',
    async (name) => {
      await seedDocuments('conversation');
      const reference = getRef(name);

      expect(await listAllowedOperations(reference, STORED_DOCUMENTS[name].fields)).toEqual([]);
    },
  );

  it('reads that the profile is absent', async () => {
    expect((await getDoc(getRef('profile'))).exists()).toBe(false);
  });
});

describe('top-level collections', () => {
  it.each(['signInCodes', 'signInCounters', 'accountDeletions', 'safetyCounters'])(
    'closes %s to members',
    async (name) => {
      await seedDocuments('profile');

      expect(await listAllowedOperations(getRefAtPath(`${name}/document`), {})).toEqual([]);
    },
  );

  it('lets a member only read ads', async () => {
    await seedDocuments('profile');

    expect(await listAllowedOperations(getRefAtPath('ads/first'), {})).toEqual(READ);
  });

  it('closes ads to a signed-out caller', async () => {
    const reference = getRefAtPath('ads/second', 'a signed-out caller');

    expect(await listAllowedOperations(reference, {})).toEqual([]);
  });
});
