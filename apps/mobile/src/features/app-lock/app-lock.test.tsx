import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { BackHandler, Platform, TextInput } from 'react-native';

import { Overlay } from '@/components/overlay';
import { showToast } from '@/components/toast';
import { useSignedInUser } from '@/lib/signed-in-user';
import { readUserValue, writeUserValue } from '@/lib/user-storage';

import { createFakeDeviceServices } from '../../../../../test/fakes/fake-device-services';
import { createDeferred } from '../../../../../test/support/create-deferred';
import { setDeviceState } from '../../../../../test/support/device/set-device-state';
import { renderWithServices } from '../../../../../test/support/render-with-services';
import { AppLockGate } from './app-lock-gate';
import { AppLockRow } from './app-lock-row';
import { useAppLock } from './use-app-lock';

let mockIsFocused = true;
jest.mock('expo-router', () => ({ useIsFocused: () => mockIsFocused }));
jest.mock('@/components/toast', () => ({ showToast: jest.fn() }));

const UID = 'uid-1';
const LOCK_TITLE = 'Tendril is locked';

let services = createFakeDeviceServices();
let authenticator = services.deviceAuthenticator;

beforeEach(() => {
  services = createFakeDeviceServices();
  authenticator = services.deviceAuthenticator;
  mockIsFocused = true;
  useSignedInUser.setState({ uid: UID });
});

function NoteField() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
}

function TestApp({ children }: { children: ReactNode }) {
  useAppLock();
  return (
    <AppLockGate>
      <NoteField />
      <AppLockRow />
      {children}
    </AppLockGate>
  );
}

async function launchApp(isLockEnabled: boolean, children?: ReactNode) {
  await writeUserValue(UID, 'app-lock', isLockEnabled);
  renderWithServices(<TestApp>{children}</TestApp>, services);
}

describe('at launch', () => {
  it('shows the content without a prompt when the lock is off', async () => {
    await launchApp(false);

    expect(await screen.findByLabelText('Note')).toBeVisible();
    expect(authenticator.authenticateUser).not.toHaveBeenCalled();
  });

  it('offers help while locked', async () => {
    authenticator.authenticateUser.mockResolvedValue(false);
    await launchApp(true);

    expect(await screen.findByRole('button', { name: 'Get help' })).toBeVisible();
  });

  it('hides the content from sight and screen readers', async () => {
    authenticator.authenticateUser.mockResolvedValue(false);

    await launchApp(true);
    await screen.findByText(LOCK_TITLE);

    expect(screen.queryByLabelText('Note')).toBeNull();
    expect(screen.getByLabelText('Note', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('hides an open dialog', async () => {
    authenticator.authenticateUser.mockResolvedValue(false);
    await launchApp(
      true,
      <Overlay visible title="Private title" onClose={jest.fn()}>
        {null}
      </Overlay>,
    );

    await screen.findByText(LOCK_TITLE);
    expect(screen.queryByText('Private title', { includeHiddenElements: true })).toBeNull();
  });

  it('unlocks from the button after a cancelled prompt', async () => {
    authenticator.authenticateUser.mockResolvedValueOnce(false);
    await launchApp(true);

    await userEvent.press(await screen.findByRole('button', { name: 'Unlock' }));

    expect(await screen.findByLabelText('Note')).toBeVisible();
  });

  it('prompts once although two gates are mounted', async () => {
    await launchApp(true, <AppLockGate />);

    await screen.findByLabelText('Note');
    expect(authenticator.authenticateUser).toHaveBeenCalledTimes(1);
  });

  it('does not prompt while a screen outside the gate has the focus', async () => {
    mockIsFocused = false;
    await launchApp(true);

    await screen.findByText(LOCK_TITLE);
    expect(authenticator.authenticateUser).not.toHaveBeenCalled();
  });

  it('opens on a phone whose passcode was removed', async () => {
    authenticator.isAvailable.mockResolvedValue(false);
    await launchApp(true);

    expect(await screen.findByLabelText('Note')).toBeVisible();
  });
});

it('leaves the app on Android Back while locked', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  authenticator.authenticateUser.mockResolvedValue(false);
  await launchApp(true);
  await waitFor(() => expect(addBackListener).toHaveBeenCalled());
  platform.restore();

  const isHandled = addBackListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalledTimes(1);
});

describe('in the background', () => {
  it('locks, and keeps what was being typed', async () => {
    await launchApp(true);
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Half a thought');

    setDeviceState({ appState: 'background' });
    expect(screen.getByText(LOCK_TITLE)).toBeVisible();
    setDeviceState({ appState: 'active' });

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('does not prompt again when the prompt itself backgrounded the app', async () => {
    const answer = createDeferred<boolean>();
    authenticator.authenticateUser.mockReturnValueOnce(answer.promise);
    await launchApp(true);
    await waitFor(() => expect(authenticator.authenticateUser).toHaveBeenCalled());

    setDeviceState({ appState: 'background' });
    answer.resolve(false);
    await act(() => answer.promise);
    setDeviceState({ appState: 'active' });

    expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
    expect(authenticator.authenticateUser).toHaveBeenCalledTimes(1);
  });
});

describe('the setting', () => {
  it.each([true, false])('stores %s and applies it to the app switcher', async (isEnabled) => {
    await launchApp(!isEnabled);

    await userEvent.press(await screen.findByRole('switch'));

    await screen.findByRole('switch', { checked: isEnabled });
    await expect(readUserValue(UID, 'app-lock')).resolves.toBe(isEnabled);
    expect(authenticator.setAppSwitcherProtection).toHaveBeenLastCalledWith(isEnabled);
  });

  it('stays on when the prompt is declined', async () => {
    await launchApp(true);
    const lockSwitch = await screen.findByRole('switch');
    authenticator.authenticateUser.mockResolvedValue(false);

    await userEvent.press(lockSwitch);

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('stays off and says why on a phone without a passcode', async () => {
    authenticator.isAvailable.mockResolvedValue(false);
    await launchApp(false);

    await userEvent.press(await screen.findByRole('switch'));

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Set a passcode'));
  });
});

it('hides the content in the iOS app switcher without locking', async () => {
  await launchApp(true);
  const note = await screen.findByLabelText('Note');

  setDeviceState({ appState: 'inactive' });
  expect(note).not.toBeVisible();

  setDeviceState({ appState: 'active' });
  expect(note).toBeVisible();
});
