import { getUserCollectionPath } from '@tendril/domain/paths';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useAppLockStore } from '@/features/app-lock/app-lock-store';
import { openCrisisSheet } from '@/features/crisis/open-crisis-sheet';
import { WelcomeScreen } from '@/features/welcome/welcome-screen';

import { getProfileRef } from '../../services/functions/src/lib/user-refs';
import {
  createTestMember,
  createTestUser,
  killApp,
  pressButton,
  renderApp,
  seedIntro,
  seedRecords,
  setDeviceState,
  waitForStoredText,
} from '../support/acceptance';
import { findReply, openChat, sendMessage } from './conversation-actions';

jest.mock('@/features/welcome/welcome-screen', () => ({
  WelcomeScreen: jest.fn(jest.requireActual('@/features/welcome/welcome-screen').WelcomeScreen),
}));

const WARNING_SIGN = 'I stop watering the ferns';

function findCallButton() {
  return screen.findByRole('button', { name: /^Call 988,/ });
}

function countSheets() {
  return screen.queryAllByText(/face this alone/, { includeHiddenElements: true }).length;
}

async function createMemberWithSafetyPlan() {
  const user = await createTestMember();
  await seedRecords(user, 'safetyPlanItems', [
    { id: 'sign', section: 'warningSigns', text: WARNING_SIGN, createdAt: new Date() },
  ]);
  return user;
}

async function openSafetyPlan() {
  await pressButton('Get help');
  await pressButton('My safety plan');
}

describe('Get help', () => {
  it('works signed out and offline', async () => {
    setDeviceState({ isConnected: false });
    await renderApp();

    await pressButton('Get help');

    expect(await findCallButton()).toBeVisible();
    expect(screen.queryByText('My safety plan')).toBeNull();
  });

  it('opens a text message with the keyword in this platform’s form', async () => {
    const expectedUrl =
      process.env.EXPO_OS === 'ios' ? 'sms:741741&body=HOME' : 'sms:741741?body=HOME';
    const openUrl = jest.spyOn(Linking, 'openURL');
    await renderApp({ initialUrl: '/crisis' });

    await pressButton('Text 741741, Crisis Text Line');

    expect(openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  it('closes to the first screen after a deep link', async () => {
    await renderApp({ initialUrl: '/crisis?category=unknown' });

    await pressButton('Close');

    expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeVisible();
  });

  it('opens one sheet for two detections at once', async () => {
    await renderApp();
    await screen.findByRole('button', { name: 'Get help' });

    act(() => {
      openCrisisSheet('suicide');
      openCrisisSheet('abuse');
    });

    await findCallButton();
    expect(countSheets()).toBe(1);
  });

  it('returns from the breathing shortcut to the open sheet', async () => {
    await renderApp();
    await pressButton('Get help');
    await pressButton('Steady my breathing');

    await pressButton('Get help');

    await findCallButton();
    expect(countSheets()).toBe(1);
  });
});

it('closes an open dialog, which a phone would keep above the sheet', async () => {
  await renderApp({ user: await createTestMember(), initialUrl: '/settings' });
  await pressButton('Clear chat');
  await screen.findByText('Clear your chat?');

  act(() => openCrisisSheet('suicide'));
  await pressButton('Close');

  await screen.findByRole('button', { name: 'Clear chat' });
  expect(screen.queryByText('Clear your chat?')).toBeNull();
});

it('keeps a screen beneath the sheet when the intro ends, and continues after Close', async () => {
  const user = await createTestUser();
  await renderApp({ user });
  await screen.findByLabelText('Message');
  await pressButton('Get help');
  await findCallButton();

  await seedIntro(user);
  await waitForStoredText('done');

  expect(
    screen.getByText('Getting to know you', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText('Sam’s ten days')).toBeVisible();
});

describe('a crisis that the server recorded while the app was closed', () => {
  async function launchAfterCrisis() {
    const user = await createTestMember();
    await getProfileRef(user).update({ lastCrisisAt: user.clock.getNow() });
    user.clock.advanceBy(60_000);
    await renderApp({ user });
  }

  it('opens the sheet over Home', async () => {
    await launchAfterCrisis();

    expect(await findCallButton()).toBeVisible();
  });

  it('opens the sheet at one launch only', async () => {
    await launchAfterCrisis();
    await waitForStoredText('last-crisis-ms');

    await renderApp({ initialUrl: '/chat' });

    // The quota shows only after `syncAccount` has answered.
    await screen.findByText(/free messages left/);
    expect(countSheets()).toBe(0);
  });
});

describe('behind the app lock', () => {
  async function lockOpenSheet() {
    await renderApp({
      user: await createMemberWithSafetyPlan(),
      initialUrl: '/crisis?category=abuse',
    });
    await screen.findByText(/phone’s history/);
    await waitForStoredText(WARNING_SIGN);
    act(() => useAppLockStore.setState({ isEnabled: true, isLocked: true }));
  }

  it('shows the numbers without what was detected', async () => {
    await lockOpenSheet();

    expect(screen.getAllByRole('button', { name: /^Call / })[0]).toHaveAccessibleName(/988/);
    expect(screen.queryByText(/phone’s history/)).toBeNull();
  });

  it('hides the safety plan', async () => {
    await lockOpenSheet();

    await pressButton('My safety plan');

    await screen.findByRole('button', { name: /Unlock/ });
    expect(screen.queryByText(WARNING_SIGN)).toBeNull();
  });
});

describe('after a crash', () => {
  const renderWelcome = jest.mocked(WelcomeScreen).getMockImplementation();
  const error = new Error('Render failure');
  const restoreScreen = () => jest.mocked(WelcomeScreen).mockImplementation(renderWelcome);

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.mocked(WelcomeScreen).mockImplementation(() => {
      throw error;
    });
  });
  afterEach(restoreScreen);

  it('still shows the numbers', async () => {
    await renderApp();

    await pressButton('Get help');

    expect(await findCallButton()).toBeVisible();
  });

  it('reports the error', async () => {
    const { services } = await renderApp();

    await waitFor(() =>
      expect(services.crashReporter.reportError).toHaveBeenCalledWith('render', error),
    );
  });

  it('returns to the app on Retry', async () => {
    await renderApp();
    await screen.findByText('Something went wrong');
    restoreScreen();

    await pressButton('Retry');

    expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeVisible();
  });
});

describe('the safety plan', () => {
  it('opens from a sheet that was opened before the account loaded', async () => {
    await renderApp({ user: await createMemberWithSafetyPlan(), initialUrl: '/crisis' });

    await pressButton('My safety plan');

    expect(await screen.findByText(WARNING_SIGN)).toBeVisible();
  });

  it('is readable offline before it was ever opened', async () => {
    await renderApp({ user: await createMemberWithSafetyPlan() });
    await screen.findByRole('tab', { name: 'Home' });
    await waitForStoredText(WARNING_SIGN);
    await killApp();
    setDeviceState({ isConnected: false });
    await renderApp();

    await openSafetyPlan();

    expect(await screen.findByText(WARNING_SIGN)).toBeVisible();
  });

  it('merges an offline edit with another phone’s addition after a restart', async () => {
    const user = await createMemberWithSafetyPlan();
    await renderApp({ user, initialUrl: '/safety-plan' });
    await pressButton('Add someone to call');
    setDeviceState({ isConnected: false });
    fireEvent.changeText(screen.getByLabelText('Name'), 'Ana');
    fireEvent.changeText(screen.getByLabelText('Phone number'), '202 555 0143');
    await pressButton('Save');
    await waitForStoredText('write:safetyPlanItems');
    await killApp();
    await seedRecords(user, 'safetyPlanItems', [
      {
        id: 'other-phone',
        section: 'copingStrategies',
        text: 'A hot shower',
        createdAt: new Date(),
      },
    ]);

    setDeviceState({ isConnected: true });
    await renderApp();

    const items = user.firestore.collection(getUserCollectionPath(user.uid, 'safetyPlanItems'));
    await waitFor(async () => {
      const { docs } = await items.orderBy('section').get();
      expect(docs.map((document) => document.data())).toMatchObject([
        { name: 'Ana', phoneNumber: '202 555 0143' },
        { text: 'A hot shower' },
        { text: WARNING_SIGN },
      ]);
    });
  });

  it('is in no request to the model', async () => {
    const user = await createMemberWithSafetyPlan();
    await openChat(user);

    await sendMessage('What is in my safety plan?');

    await findReply();
    expect(JSON.stringify(user.aiClient.requests)).not.toContain(WARNING_SIGN);
  });
});
