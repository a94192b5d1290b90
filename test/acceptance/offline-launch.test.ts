import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDayId } from '@tendril/domain/ids';
import { act, screen } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';

import { getDaysCollection } from '../../services/functions/src/lib/user-refs';
import {
  createTestMember,
  killApp,
  readStoredText,
  renderApp,
  setDeviceState,
  waitForStoredText,
  type TestMember,
} from '../support/acceptance';

const DAY_TITLE = 'Where it all piles up';

async function launchUntilMirrored() {
  const user = await createTestMember({}, { days: { 1: { title: DAY_TITLE } } });
  const app = await renderApp({ user });
  await screen.findByText(DAY_TITLE);
  await waitForStoredText(DAY_TITLE);
  return { user, ...app };
}

function renameFirstDay(user: TestMember, title: string) {
  return getDaysCollection(user, user.plan.id).doc(getDayId(user.plan.id, 1)).update({ title });
}

async function listMirrorKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(':mirror:'));
}

async function relaunchOffline(initialUrl = '/') {
  await killApp();
  setDeviceState({ isConnected: false });
  await renderApp({ initialUrl });
}

it.each(['/', '/plan'])('opens %s from the mirror without a network', async (route) => {
  await launchUntilMirrored();

  await relaunchOffline(route);

  expect(await screen.findByText(DAY_TITLE)).toBeOnTheScreen();
});

it('catches up with the server on reconnect', async () => {
  const { user } = await launchUntilMirrored();
  await relaunchOffline();
  await screen.findByText(DAY_TITLE);
  await renameFirstDay(user, 'A new title');

  setDeviceState({ isConnected: true });

  expect(await screen.findByText('A new title')).toBeOnTheScreen();
});

it('offers crisis help offline when nothing is mirrored', async () => {
  await launchUntilMirrored();
  await killApp();
  await AsyncStorage.multiRemove(await listMirrorKeys());

  await relaunchOffline();

  await screen.findByRole('heading', { name: 'You’re offline' });
  expect(screen.getByRole('button', { name: /Get help/ })).toBeEnabled();
});

it('loads from the server when the mirror is corrupt', async () => {
  await launchUntilMirrored();
  await killApp();
  const mirrorKeys = await listMirrorKeys();
  await AsyncStorage.multiSet(mirrorKeys.map((key) => [key, '[{"id":']));

  await renderApp();

  expect(await screen.findByText(DAY_TITLE)).toBeOnTheScreen();
});

it('shows changes from the server when storage is full', async () => {
  const { user } = await launchUntilMirrored();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await renameFirstDay(user, 'A new title');

  expect(await screen.findByText('A new title')).toBeOnTheScreen();
});

it('leaves nothing of the first account for a second one', async () => {
  const { user, firebase } = await launchUntilMirrored();
  const secondUser = await createTestMember();
  const token = await secondUser.auth.createCustomToken(secondUser.uid);

  await act(() => signInWithCustomToken(firebase.auth, token));

  await screen.findByText('Session title 1');
  expect(await readStoredText()).not.toMatch(new RegExp(`${user.uid}|${DAY_TITLE}`));
});
