import { getDayId } from '@tendril/domain/ids';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { getProfileRef } from '../../services/functions/src/lib/user-refs';
import {
  createTestMember,
  pressButton,
  readRecords,
  renderApp,
  seedRecords,
  setDeviceState,
  type PlanOptions,
} from '../support/acceptance';

async function createMemberWithStep(planOptions?: PlanOptions) {
  const user = await createTestMember(
    { isSubscriber: true },
    { completedDayCount: 1, ...planOptions },
  );
  const dayId = getDayId(user.plan.id, 1);
  await seedRecords(user, 'smallSteps', [
    { id: dayId, dayId, text: 'Text a friend', done: false, doneAt: null, createdAt: new Date() },
  ]);
  return user;
}

function findSmallStep() {
  return screen.findByRole('checkbox', { name: /Text a friend/ });
}

describe('Home', () => {
  it.each<[string, PlanOptions, string, string]>([
    ['a day is ready', { completedDayCount: 2 }, 'Today, let’s slow down.', 'Start Day 3'],
    [
      'a session is in progress',
      { days: { 1: { startedAt: new Date() } } },
      'Right where you left off.',
      'Continue Day 1',
    ],
    [
      'today is done',
      { completedDayCount: 2, isNextDayLocked: true },
      'That’s enough for today.',
      'Try an exercise',
    ],
    ['the plan is finished', { completedDayCount: 10 }, 'Ten days, all planted.', 'See your recap'],
    [
      'the next plan is generating',
      { planNumber: 2, status: 'generating' },
      'Your next plan is sprouting.',
      'Check on it',
    ],
    [
      'the next plan has failed',
      { planNumber: 2, status: 'failed' },
      'Let’s try that once more.',
      'Finish my plan',
    ],
    [
      'the next plan’s lease has expired',
      { planNumber: 2, status: 'generating', leaseExpiresAt: new Date(0) },
      'Let’s try that once more.',
      'Finish my plan',
    ],
  ])('shows the next action when %s', async (_state, planOptions, heading, actionLabel) => {
    await renderApp({ user: await createTestMember({ isSubscriber: true }, planOptions) });

    expect(await screen.findByText(heading)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: actionLabel })).toBeEnabled();
  });

  it('leads a free user to the Paywall when Day 2 is due', async () => {
    await renderApp({ user: await createTestMember({}, { completedDayCount: 1 }) });

    await pressButton('See subscriptions');

    expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
  });

  it('welcomes a user back after skipped days and asks about the last step', async () => {
    const user = await createMemberWithStep();
    user.clock.advanceBy(3 * millisecondsInDay);

    await renderApp({ user });

    expect(await screen.findByText('Welcome back. No rush.')).toBeOnTheScreen();
    expect(await findSmallStep()).toHaveTextContent(/Did you get to this\?/);
  });

  it('welcomes a user back whose subscription lapsed during the skipped days', async () => {
    const user = await createMemberWithStep();
    user.clock.advanceBy(40 * millisecondsInDay);

    await renderApp({ user });

    expect(await screen.findByRole('button', { name: 'See subscriptions' })).toBeOnTheScreen();
    expect(screen.getByText('Welcome back. No rush.')).toBeOnTheScreen();
  });

  it('stores a small step as done', async () => {
    const user = await createMemberWithStep();
    await renderApp({ user });

    fireEvent.press(await findSmallStep());

    await waitFor(async () => {
      const [step] = await readRecords(user, 'smallSteps');
      expect(step?.done).toBe(true);
    });
    expect(await findSmallStep()).toBeChecked();
  });

  it('keeps the small step read-only offline', async () => {
    await renderApp({ user: await createMemberWithStep() });
    await findSmallStep();
    setDeviceState({ isConnected: false });

    fireEvent.press(await findSmallStep());

    expect(await screen.findByText(/when you’re back online/)).toBeOnTheScreen();
    expect(await findSmallStep()).not.toBeChecked();
  });

  it('is one tap from an unknown link', async () => {
    await renderApp({ user: await createTestMember(), initialUrl: '/unknown' });

    await pressButton('Take me back');

    expect(await screen.findByRole('button', { name: 'Start Day 1' })).toBeOnTheScreen();
  });
});

describe('the ad banner', () => {
  it('is hidden from a subscriber', async () => {
    const user = await createTestMember({ isSubscriber: true });
    const { services } = await renderApp({ user });
    await screen.findByRole('button', { name: 'Start Day 1' });
    // A round trip, after which an ad would have loaded.
    await getProfileRef(user).update({ displayName: 'Alex' });
    await screen.findByText(/, Alex$/);

    expect(services.billing.getEntitlement).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('link', { name: /^Ad: / })).not.toBeOnTheScreen();
  });

  it('is shown to a free user until a crisis is recorded', async () => {
    const user = await createTestMember();
    await renderApp({ user });
    const banner = await screen.findByRole('link', { name: /^Ad: / });

    await getProfileRef(user).update({ lastCrisisAt: user.clock.getNow() });

    await waitFor(() => expect(banner).not.toBeOnTheScreen());
  });
});

describe('the day-complete page', () => {
  it('shows the day, its small step and when the next day opens', async () => {
    const user = await createMemberWithStep({ isNextDayLocked: true });

    await renderApp({ user, initialUrl: '/day-complete/1' });

    expect(await screen.findByText('Day 1, planted')).toBeOnTheScreen();
    expect(await screen.findByText('Text a friend')).toBeOnTheScreen();
    expect(screen.getByText(/^Day 2 opens .*at .*No rush\.$/)).toBeOnTheScreen();
  });

  it('offers the recap after Day 10', async () => {
    const user = await createMemberWithStep({ completedDayCount: 10 });

    await renderApp({ user, initialUrl: '/day-complete/10' });

    expect(await screen.findByText('Day 10, planted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'See your recap' })).toBeOnTheScreen();
  });

  it.each(['10', '11', 'abc'])(
    'only leads Home for day %s, which is not completed',
    async (dayNumber) => {
      const user = await createMemberWithStep();

      await renderApp({ user, initialUrl: `/day-complete/${dayNumber}` });

      expect(await screen.findByText('Not planted yet')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
    },
  );
});
