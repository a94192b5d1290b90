import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, renderHook } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { showToast } from '@/components/toast';
import { saveDraft, useDraftStore } from '@/lib/drafts';
import { writeMirror } from '@/lib/mirror/mirror-storage';
import { useSignedInUser } from '@/lib/signed-in-user';
import { readUserValue, writeUserValue } from '@/lib/user-storage';

import { readStoredText } from '../../../../../test/support/app/stored-text';
import { createServicesWrapper } from '../../../../../test/support/render-with-services';
import { createFakeDeviceServices } from '../../../../../test/fakes/fake-device-services';
import { useAuthSession } from './use-auth-session';
import { useSignOut } from './use-sign-out';

let mockAuthListener: (user: { uid: string } | null) => void;
jest.mock('firebase/auth', () => ({
  onAuthStateChanged: (_auth: unknown, listener: typeof mockAuthListener) => {
    mockAuthListener = listener;
    return jest.fn();
  },
  signOut: () => Promise.resolve(mockAuthListener(null)),
}));
jest.mock('@/components/toast', () => ({ showToast: jest.fn() }));
jest.useFakeTimers();

const UID = 'first-user';
const OTHER_UID = 'second-user';
const DRAFTS = { chat: 'Half a thought' };

/** Null without a call of `useSignOut` is a forced sign-out. */
async function emitAuthState(uid: string | null) {
  mockAuthListener(uid === null ? null : { uid });
  await act(() => jest.runAllTimersAsync());
}

async function launchApp(uid: string | null) {
  await cleanupAsync();
  const services = createFakeDeviceServices();
  const { result } = renderHook(
    () => {
      useAuthSession();
      return useSignOut();
    },
    { wrapper: createServicesWrapper(services) },
  );
  await emitAuthState(uid);
  const signOut = result.current;
  return { services, signOut: () => act(() => signOut().then(() => jest.runAllTimersAsync())) };
}

async function launchWithUserData() {
  const app = await launchApp(UID);
  saveDraft('chat', DRAFTS.chat);
  await writeMirror(UID, 'messages', [{ id: 'mirrored-message' }]);
  await writeUserValue(UID, 'app-lock', true);
  await writeUserValue(UID, 'other-value', true);
  return app;
}

describe('a forced sign-out', () => {
  it('restores the drafts at the next sign-in of the same account', async () => {
    await launchWithUserData();
    await emitAuthState(null);

    await emitAuthState(UID);

    expect(useDraftStore.getState()).toEqual(DRAFTS);
  });

  it('retains the drafts when it is detected at launch', async () => {
    await launchWithUserData();
    await launchApp(null);

    await emitAuthState(UID);

    expect(useDraftStore.getState()).toEqual(DRAFTS);
  });

  it.each([
    [29, DRAFTS],
    [30, {}],
  ])('after a signed-out launch %i days later, restores %j', async (dayCount, expectedDrafts) => {
    await launchWithUserData();
    await emitAuthState(null);
    jest.setSystemTime(addDays(new Date(), dayCount));
    await launchApp(null);

    await emitAuthState(UID);

    expect(useDraftStore.getState()).toEqual(expectedDrafts);
  });

  it('retains the drafts when storage is too full to record its time', async () => {
    await launchWithUserData();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
    await emitAuthState(null);
    await launchApp(null);

    await emitAuthState(UID);

    expect(useDraftStore.getState()).toEqual(DRAFTS);
  });

  it('unloads the drafts from memory', async () => {
    await launchWithUserData();

    await emitAuthState(null);

    expect(useDraftStore.getState()).toEqual({});
  });

  it('retains the app lock setting', async () => {
    await launchWithUserData();

    await emitAuthState(null);

    expect(await readUserValue(UID, 'app-lock')).toBe(true);
  });

  it('erases the mirror and every other value', async () => {
    await launchWithUserData();

    await emitAuthState(null);

    expect(await readStoredText()).not.toMatch(/mirrored-message|other-value/);
  });

  it('cancels the reminders', async () => {
    const { services } = await launchWithUserData();
    services.reminderScheduler.cancelReminders.mockClear();

    await emitAuthState(null);

    expect(services.reminderScheduler.cancelReminders).toHaveBeenCalledTimes(1);
  });

  it('tells the user how to keep the drafts', async () => {
    await launchWithUserData();

    await emitAuthState(null);

    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('within 30 days'));
  });

  it('retains nothing once another account signs in', async () => {
    await launchWithUserData();
    await emitAuthState(null);

    await emitAuthState(OTHER_UID);

    expect(await readStoredText()).not.toContain(UID);
  });

  it('retains nothing once a deletion of the account is confirmed', async () => {
    const { signOut } = await launchWithUserData();
    await emitAuthState(null);

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('a requested sign-out', () => {
  it('erases every value', async () => {
    const { signOut } = await launchWithUserData();

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('erases a draft that is saved while it runs, also after an earlier forced sign-out', async () => {
    const { signOut } = await launchWithUserData();
    await emitAuthState(null);
    await emitAuthState(UID);
    const notifyListener = mockAuthListener;
    mockAuthListener = (user) => {
      saveDraft('chat', 'A late transcript');
      notifyListener(user);
    };

    await signOut();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('shows no message', async () => {
    const { signOut } = await launchWithUserData();

    await signOut();

    expect(showToast).not.toHaveBeenCalled();
  });

  it('does not affect an account that has signed in since the request', async () => {
    const { signOut } = await launchWithUserData();
    await emitAuthState(OTHER_UID);

    await signOut();

    expect(useSignedInUser.getState().uid).toBe(OTHER_UID);
  });
});
