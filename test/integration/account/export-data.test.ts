import type { ExportedDocument } from '@tendril/domain/callables';
import { MAX_MESSAGE_LENGTH } from '@tendril/domain/limits';

import { exportData } from '../../../services/functions/src/account/export-data';
import { createTestUser, seedMessages, type TestUser } from '../../support/integration';
import { seedUserTree, USER_TREE_PATHS } from '../../support/seed-user-tree';

async function exportPages(user: TestUser, cursor: string | null): Promise<ExportedDocument[][]> {
  const { documents, nextCursor } = await exportData(user, { cursor });
  return nextCursor === null ? [documents] : [documents, ...(await exportPages(user, nextCursor))];
}

function getPaths(documents: ExportedDocument[]) {
  return documents.map(({ path }) => path);
}

describe('exportData', () => {
  it('starts with the profile and the account’s address', async () => {
    const user = await createTestUser({ displayName: 'Sam' });

    const { documents } = await exportData(user, { cursor: null });

    expect(documents[0]).toMatchObject({
      path: '',
      fields: { displayName: 'Sam', email: user.email },
    });
  });

  it('covers every collection, including one that it has no name for', async () => {
    const user = await createTestUser();
    await seedUserTree(user);

    const { documents } = await exportData(user, { cursor: null });

    expect(getPaths(documents)).toEqual(['', ...USER_TREE_PATHS]);
  });

  it('returns text unchanged and instants as ISO 8601', async () => {
    const user = await createTestUser();
    const fields = { text: '<b>“שלום”</b> 🌱\n', createdAt: '2027-01-09T10:00:00.000Z' };
    await seedMessages(user, [{ ...fields, createdAt: new Date(fields.createdAt) }]);

    const { documents } = await exportData(user, { cursor: null });

    expect(documents.at(-1)).toMatchObject({ fields });
  });

  it.each(['conversations/free', 'conversations/free/messages/first', 'usageCounters/2027-01-09'])(
    'resumes after %s',
    async (cursor) => {
      const user = await createTestUser();
      await seedUserTree(user);

      const { documents } = await exportData(user, { cursor });

      expect(getPaths(documents)).toEqual(
        USER_TREE_PATHS.slice(USER_TREE_PATHS.indexOf(cursor) + 1),
      );
    },
  );

  it('splits a long history into pages that hold each message once', async () => {
    const user = await createTestUser();
    const texts = Array.from({ length: 300 }, () => 'a'.repeat(MAX_MESSAGE_LENGTH));
    const messages = await seedMessages(user, texts);

    const pages = await exportPages(user, null);

    const messagePaths = messages.map(({ id }) => `conversations/free/messages/${id}`).sort();
    expect(pages).toHaveLength(3);
    expect(getPaths(pages.flat())).toEqual(['', 'conversations/free', ...messagePaths]);
  });
});
