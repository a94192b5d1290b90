import { chatReply } from '../../../services/functions/src/chat/chat-reply';
import { clearChat } from '../../../services/functions/src/chat/clear-chat';
import { getProfileRef } from '../../../services/functions/src/lib/user-refs';
import { DEFAULT_REPLY } from '../../fakes/fake-ai-client';
import { sendMessage, startStalledTurn, writeMessage } from '../../support/chat-turns';
import {
  createTestUser,
  deferAnswer,
  readCounter,
  readMessages,
  readProfile,
  readTexts,
  seedMessages,
  type TestUser,
} from '../../support/integration';

function deleteUserTree(user: TestUser) {
  return user.firestore.recursiveDelete(getProfileRef(user));
}

describe('clearChat', () => {
  it('deletes a thread of more than one page', async () => {
    const user = await createTestUser();
    await seedMessages(
      user,
      Array.from({ length: 520 }, (_, index) => `Message ${index}`),
    );

    await clearChat(user);

    expect(await readMessages(user)).toEqual([]);
  });

  it('leaves the chat open', async () => {
    const user = await createTestUser();
    await sendMessage(user, 'Before');

    await clearChat(user);
    await sendMessage(user, 'After');

    expect(await readTexts(user)).toEqual(['After', DEFAULT_REPLY]);
  });

  it('leaves the quota used', async () => {
    const user = await createTestUser();
    await sendMessage(user, 'Before');

    await clearChat(user);
    await sendMessage(user, 'After');

    expect(await readCounter(user)).toMatchObject({ messagesSent: 2 });
  });
});

describe.each([
  ['a cleared chat', clearChat],
  ['a deleted account', deleteUserTree],
])('%s', (_name, deleteMessages) => {
  it('is not restored by a reply that is streaming', async () => {
    const user = await createTestUser();
    const { finishTurn } = await startStalledTurn(user);

    await deleteMessages(user);
    await Promise.allSettled([finishTurn('Second sentence.')]);

    expect(await readMessages(user)).toEqual([]);
  });

  it.each(['none', 'suicide'])(
    'is not restored by a late screening result of %s',
    async (category) => {
      const user = await createTestUser();
      const screening = deferAnswer(user, 'screening');
      const result = chatReply(user, await writeMessage(user, 'Long day'));
      await screening.requested;

      await deleteMessages(user);
      screening.resolve({ category });
      await Promise.allSettled([result]);

      expect(await readMessages(user)).toEqual([]);
    },
  );
});

describe('a crisis that is found after the account was deleted', () => {
  it('creates no document', async () => {
    const user = await createTestUser();
    const screening = deferAnswer(user, 'screening');
    const result = chatReply(user, await writeMessage(user, 'Long day'));
    await screening.requested;

    await deleteUserTree(user);
    screening.resolve({ category: 'suicide' });

    await expect(result).rejects.toMatchObject({ reason: 'accountDeleted' });
    expect(await readProfile(user)).toBeUndefined();
    expect(await getProfileRef(user).listCollections()).toEqual([]);
  });
});
