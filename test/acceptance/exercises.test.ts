import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeDeviceServices } from '../fakes/fake-device-services';
import {
  createTestMember,
  pressButton,
  pressControl,
  readRecords,
  renderApp,
  setDeviceState,
  typeText,
} from '../support/acceptance';

const WRITTEN_EXERCISE_URL = '/exercise/worry-postponement';
const QUESTION = 'Which worry keeps coming back?';
const ANSWER = 'Thursday’s review 😬';

async function startWriting(answer = ANSWER) {
  const user = await createTestMember();
  await renderApp({ user, initialUrl: '/exercises' });
  await pressButton(/^Park a worry/);
  await typeText(QUESTION, answer);
  return user;
}

async function launchLocked(initialUrl: string) {
  const user = await createTestMember();
  const services = createFakeDeviceServices();
  services.deviceAuthenticator.authenticateUser.mockResolvedValue(false);
  await AsyncStorage.setItem(`tendril:v1:user:${user.uid}:app-lock`, 'true');
  await renderApp({ user, services, initialUrl });
  await waitFor(() =>
    expect(services.deviceAuthenticator.setAppSwitcherProtection).toHaveBeenCalledWith(true),
  );
}

describe('the exercise library', () => {
  it('starts breathing two taps from Home', async () => {
    await renderApp({ user: await createTestMember() });

    await pressButton('Exercises');
    await pressButton('Breathe with Pip');

    expect(await screen.findByText('Breathe in')).toBeOnTheScreen();
  });

  it('lists only the exercises for the selected need', async () => {
    await renderApp({ user: await createTestMember() });
    await pressButton('Exercises');

    await pressControl('checkbox', 'Sleep');

    expect(screen.getByText('Tomorrow’s list')).toBeOnTheScreen();
    expect(screen.queryByText('Box breathing')).not.toBeOnTheScreen();
  });
});

describe('a written exercise', () => {
  it('keeps its answers after Close', async () => {
    await startWriting();

    await pressButton('Close');
    await pressButton(/^Park a worry/);

    expect(await screen.findByDisplayValue(ANSWER)).toBeOnTheScreen();
  });

  it('keeps its answers when the app is killed', async () => {
    await startWriting();

    await renderApp({ initialUrl: WRITTEN_EXERCISE_URL });

    expect(await screen.findByDisplayValue(ANSWER)).toBeOnTheScreen();
  });

  it('is saved once on reconnect after it was finished offline and the app was killed', async () => {
    const user = await startWriting();
    setDeviceState({ isConnected: false });
    await pressButton('Save to journal');
    await renderApp({ initialUrl: '/journal' });
    await screen.findByText(ANSWER);
    expect(await readRecords(user, 'journalEntries')).toEqual([]);

    setDeviceState({ isConnected: true });

    await waitFor(async () =>
      expect(await readRecords(user, 'journalEntries')).toMatchObject([
        { text: `${QUESTION}\n${ANSWER}`, exerciseId: 'worry-postponement' },
      ]),
    );
  });

  it('opens the Crisis sheet when only the model flags an answer', async () => {
    const user = await startWriting('Which bridge near here is the tallest');
    user.aiClient.setAnswer('screening', { category: 'suicide' });

    await pressButton('Save to journal');

    expect(await screen.findByText('You don’t have to face this alone.')).toBeOnTheScreen();
  });

  it('stores whether it helped', async () => {
    const user = await startWriting();
    await pressButton('Save to journal');

    await pressControl('radio', 'It helped');

    await waitFor(async () =>
      expect(await readRecords(user, 'exerciseFeedback')).toMatchObject([{ didHelp: true }]),
    );
  });
});

describe('access', () => {
  it.each([
    ['/exercise/long-exhale', 'Breath 1 of 12'],
    ['/exercise/five-senses', 'Five things you can see'],
    [WRITTEN_EXERCISE_URL, 'Sign in to write'],
    ['/exercise/unknown', 'We couldn’t find that exercise'],
  ])('signed out, %s shows "%s"', async (initialUrl, expectedText) => {
    await renderApp({ initialUrl });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('runs breathing while the app is locked', async () => {
    await launchLocked('/exercise/long-exhale');

    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('hides a written exercise while the app is locked', async () => {
    await launchLocked(WRITTEN_EXERCISE_URL);

    expect(await screen.findByText('Tendril is locked')).toBeOnTheScreen();
    expect(screen.queryByLabelText(QUESTION)).not.toBeOnTheScreen();
  });
});
