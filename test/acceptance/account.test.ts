import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getProfileRef, getUserCollection } from '../../services/functions/src/lib/user-refs';
import {
  createDeferred,
  createTestMember,
  killApp,
  pressButton,
  pressControl,
  readMessages,
  readProfile,
  readRecords,
  readStoredText,
  renderApp,
  returnFromBackground,
  seedMemories,
  seedMessages,
  setDeviceState,
  typeText,
  waitForStoredText,
  type TestUser,
} from '../support/acceptance';
import { seedUserTree, USER_TREE_PATHS } from '../support/seed-user-tree';
import { findReply, sendMessage, typeMessage } from './conversation-actions';

const WELCOME_CHECKBOX = { name: 'I understand' };

async function openSettings(user?: TestUser) {
  const app = await renderApp({ user });
  await pressControl('tab', 'Settings');
  return app;
}

async function submitName(name: string) {
  await typeText('Your name', name);
  fireEvent(screen.getByLabelText('Your name'), 'submitEditing');
}

async function confirmAccountDeletion() {
  await pressButton('Delete account');
  await screen.findByText('Delete your account');
  await pressButton('Delete account');
  await pressButton('Delete everything');
}

/** The user's Auth record and collections, and each top-level document that names the user. */
async function listServerRecords(user: TestUser) {
  const { users } = await user.auth.getUsers([{ uid: user.uid }, { email: user.email }]);
  const userCollections = await getProfileRef(user).listCollections();
  const paths = [...users.map(({ uid }) => uid), ...userCollections.map(({ path }) => path)];
  for (const collection of await user.firestore.listCollections()) {
    for (const document of (await collection.get()).docs) {
      const json = JSON.stringify([document.id, document.data()]);
      if (json.includes(user.uid) || json.includes(user.email)) paths.push(document.ref.path);
    }
  }
  return paths;
}

describe('preferences', () => {
  it.each([
    ['radio', 'Playful', { tone: 'playful' }],
    ['switch', 'Speak replies aloud', { voiceEnabled: true }],
  ] as const)('stores a press on the %s "%s"', async (role, name, expectedFields) => {
    const user = await createTestMember();
    await openSettings(user);

    await pressControl(role, name);

    await waitFor(async () => expect(await readProfile(user)).toMatchObject(expectedFields));
  });

  it('stores the reply length', async () => {
    const user = await createTestMember();
    await openSettings(user);

    await pressButton(/Reply length/);
    await pressControl('radio', /Medium/);

    await waitFor(async () => expect((await readProfile(user))?.replyLength).toBe('medium'));
  });

  it('stores a corrected name without extra spaces', async () => {
    const user = await createTestMember();
    await openSettings(user);
    await pressButton(/^Name/);
    await submitName('a'.repeat(41));
    await screen.findByText('Use 40 characters or fewer.');

    await submitName('  Zoë   🌱 ');

    await waitFor(async () => expect((await readProfile(user))?.displayName).toBe('Zoë 🌱'));
  });

  it('withdraws AI consent after a confirmation', async () => {
    const user = await createTestMember();
    await openSettings(user);

    await pressControl('switch', 'AI consent');
    await pressButton('Withdraw consent');

    await waitFor(async () => expect((await readProfile(user))?.aiConsentVersion).toBeNull());
  });
});

describe('personal data', () => {
  it('excludes a deleted memory from the next AI request', async () => {
    const user = await createTestMember();
    await seedMessages(user, ['My sister Marguerite moved away', 'That is a big change.']);
    await seedMemories(user, ['Works night shifts', 'Misses Marguerite']);
    await openSettings(user);

    await pressButton(/What Pip remembers/);
    await pressButton('Delete: Misses Marguerite');
    await pressButton('Yes, forget');
    await screen.findByText('Pip has forgotten that.');
    await pressButton('Back');
    await pressControl('tab', 'Chat');
    await sendMessage('Hello again');
    await findReply();

    const requestsJson = JSON.stringify(user.aiClient.requests);
    expect(requestsJson).toContain('Works night shifts');
    expect(requestsJson).not.toContain('Marguerite');
  });

  it('stores a pin', async () => {
    const user = await createTestMember();
    await seedMemories(user, [{ id: 'shifts', fact: 'Works night shifts' }]);
    await openSettings(user);

    await pressButton(/What Pip remembers/);
    await pressButton('Pin: Works night shifts');

    await screen.findByText('Pinned to the top.');
    const memory = await getUserCollection(user, 'memories').doc('shifts').get();
    expect(memory.data()?.isPinned).toBe(true);
  });

  it('shares a JSON export that holds every record, across pages', async () => {
    const user = await createTestMember();
    const { services } = await openSettings(user);
    const messages = await seedMessages(user, Array<string>(150).fill('a'.repeat(4000)));
    await seedUserTree(user);

    await pressButton('Export my data');
    await pressControl('radio', /Everything/);
    await pressButton('Export');

    await waitFor(() => expect(services.fileAccess.shareFile).toHaveBeenCalled());
    const content = services.fileAccess.shareFile.mock.lastCall?.[0].content ?? '';
    const recordIds = [user.plan, ...user.days, ...messages].map(({ id }) => id);
    const expectedValues = [user.email, ...USER_TREE_PATHS, ...recordIds];
    expect(expectedValues.filter((value) => !content.includes(`${value}"`))).toEqual([]);
  });

  it('clears the chat from the server and from the phone', async () => {
    const user = await createTestMember();
    await seedMessages(user, ['A private worry', 'Tell me more.']);
    await renderApp({ user });
    await pressControl('tab', 'Chat');
    await waitForStoredText('A private worry');
    await openSettings();

    await pressButton('Clear chat');
    await pressButton('Delete messages');

    await screen.findByText('Your chat is cleared.');
    expect(await readMessages(user)).toEqual([]);
    await waitFor(async () => expect(await readStoredText()).not.toContain('A private worry'));
  });

  it('warns about an unsent draft before signing out', async () => {
    await renderApp({ user: await createTestMember() });
    await pressControl('tab', 'Chat');
    await typeMessage('Half a thought');
    await pressControl('tab', 'Settings');

    await pressButton('Sign out');
    await pressButton('Delete them and sign out');

    expect(await screen.findByRole('checkbox', WELCOME_CHECKBOX)).toBeOnTheScreen();
  });

  it('stores an offline journal entry at the sign-in after a forced sign-out', async () => {
    const user = await createTestMember();
    await renderApp({ user, initialUrl: '/journal/new' });
    await typeText('Your note', 'Written offline');
    setDeviceState({ isConnected: false });
    await pressButton('Save');
    await waitForStoredText('write:journalEntries');
    await killApp();
    await user.auth.updateUser(user.uid, { disabled: true });
    setDeviceState({ isConnected: true });
    await renderApp();
    await screen.findByText(/to keep your unsent words/);
    await user.auth.updateUser(user.uid, { disabled: false });

    await renderApp({ user });

    await waitFor(async () =>
      expect(await readRecords(user, 'journalEntries')).toMatchObject([
        { text: 'Written offline' },
      ]),
    );
  });

  it('opens crisis help from the app lock and shows nothing personal', async () => {
    const { services } = await openSettings(await createTestMember());
    await pressControl('switch', 'App lock');
    await screen.findByRole('switch', { name: 'App lock', checked: true });
    services.deviceAuthenticator.authenticateUser.mockResolvedValue(false);
    returnFromBackground();

    await pressButton('Get help');
    await screen.findByText('You don’t have to face this alone.');
    await pressButton('Close');

    expect(await screen.findByText('Tendril is locked')).toBeOnTheScreen();
    expect(screen.queryByText(/Sam/)).not.toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('signs the user out, and signing in again starts at the intro', async () => {
    const user = await createTestMember();
    await openSettings(user);

    await confirmAccountDeletion();
    await pressControl('checkbox', WELCOME_CHECKBOX.name);
    await pressButton('Continue');
    await typeText('Email address', user.email);
    await pressButton('Send code');
    await screen.findByLabelText('6-digit code');
    await typeText('6-digit code', user.mailer.getLatestCode());
    await pressButton('I’m 18 or older, and I agree');

    expect(await screen.findByText('Getting to know you')).toBeOnTheScreen();
  });

  it('leaves only the tombstone in Firestore, Auth and AsyncStorage', async () => {
    const user = await createTestMember();
    await renderApp({ user });
    await pressControl('tab', 'Chat');
    await sendMessage('A private worry');
    await findReply();
    await typeMessage('Half a thought');
    await pressControl('tab', 'Settings');

    await confirmAccountDeletion();

    await screen.findByText(/Your account has been deleted/);
    expect(await listServerRecords(user)).toEqual([`accountDeletions/${user.uid}`]);
    const privatePattern = new RegExp(`${user.uid}|${user.email}|private worry|Half a thought`);
    await waitFor(async () => expect(await readStoredText()).not.toMatch(privatePattern));
  });

  it('warns a subscriber in the confirmation that the store keeps charging', async () => {
    const user = await createTestMember({ isSubscriber: true });
    await renderApp({ user, initialUrl: '/delete-account' });

    await pressButton('Delete account');

    expect(await screen.findByText(/subscription keeps renewing/)).toBeOnTheScreen();
  });

  it('signs out while the server is still erasing', async () => {
    const user = await createTestMember();
    await openSettings(user);
    const erasure = createDeferred<undefined>();
    jest.spyOn(user.firestore, 'recursiveDelete').mockReturnValueOnce(erasure.promise);

    await confirmAccountDeletion();

    expect(await screen.findByRole('checkbox', WELCOME_CHECKBOX)).toBeOnTheScreen();
    erasure.resolve(undefined);
  });

  it('stays signed in and says so when the server cannot be reached', async () => {
    const user = await createTestMember();
    const { firebase } = await openSettings(user);
    setDeviceState({ areFunctionsReachable: false });

    await confirmAccountDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t confirm the deletion/);
    expect(firebase.auth.currentUser?.uid).toBe(user.uid);
  });
});
