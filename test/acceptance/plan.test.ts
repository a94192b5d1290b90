import { getCheckInConversationId, getDayId, getSessionConversationId } from '@tendril/domain/ids';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';

import { callFunction } from '@/lib/callable';
import { useDraftStore } from '@/lib/drafts';

import { DEFAULT_PLAN_OUTLINE } from '../fakes/fake-ai-client';
import {
  createDeferred,
  createTestMember,
  createTestUser,
  getBackend,
  pressButton,
  pressControl,
  readDay,
  readPlans,
  renderApp,
  seedConversation,
  seedIntro,
  seedPlan,
  setDeviceState,
  type TestUser,
} from '../support/acceptance';

function findDayCard(dayNumber: number, state: string) {
  return screen.findByLabelText(new RegExp(`^Day ${dayNumber}, .*, ${state}$`));
}

async function createUserAfterIntro() {
  const user = await createTestUser();
  await seedIntro(user);
  return user;
}

async function readPlanStatuses(user: TestUser) {
  return (await readPlans(user)).map(({ status }) => status);
}

/** Holds plan generation until the returned function is called. */
function deferOutline(user: TestUser) {
  const { promise, resolve } = createDeferred();
  user.aiClient.setAnswer('planOutline', promise);
  return () => {
    resolve(DEFAULT_PLAN_OUTLINE);
  };
}

function foregroundAppAt(now: string) {
  setDeviceState({ appState: 'background' });
  getBackend().clock.setNow(now);
  setDeviceState({ appState: 'active' });
}

describe('a selected answer chip', () => {
  beforeEach(async () => {
    const user = await createTestMember({ isSubscriber: true }, { completedDayCount: 10 });
    await renderApp({ user, initialUrl: '/check-in' });
    await pressControl('checkbox', 'Tired');
  });

  it('survives a restart', async () => {
    await renderApp({ initialUrl: '/check-in' });

    expect(await screen.findByRole('checkbox', { name: 'Tired' })).toBeChecked();
  });

  it('leaves no draft once it is sent', async () => {
    await pressButton('Send');
    await screen.findByRole('checkbox', { name: 'Work' });

    await waitFor(() => expect(useDraftStore.getState()).toEqual({}));
  });
});

describe('Creating your plan', () => {
  it('marks the plan failed and shows Retry after three invalid answers', async () => {
    const user = await createUserAfterIntro();
    user.aiClient.queueFailures('planOutline', 'invalidJson', 3);

    await renderApp({ user });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(await readPlanStatuses(user)).toEqual(['failed']);
    expect(user.aiClient.getRequests('planOutline')).toHaveLength(3);
  });

  it('builds the plan on Retry', async () => {
    const user = await createUserAfterIntro();
    user.aiClient.queueFailures('planOutline', 'timeout');
    await renderApp({ user });

    await pressButton('Retry');

    expect(await findDayCard(1, 'available')).toBeOnTheScreen();
  });

  it('opens the overview with only Home beneath it', async () => {
    await renderApp({ user: await createUserAfterIntro() });
    await findDayCard(1, 'available');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Start Day 1' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('returns to the same Home after a next plan is retried from there', async () => {
    const user = await createTestMember({ isSubscriber: true }, { completedDayCount: 10 });
    await seedIntro(user, { id: getCheckInConversationId(user.plan.id) });
    await seedPlan(user, { planNumber: 2, status: 'failed' });
    await renderApp({ user });
    await pressButton('Finish my plan');
    await pressButton('Retry');
    await findDayCard(1, 'available');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Start Day 1' })).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('makes one plan when the app is killed during generation', async () => {
    const user = await createUserAfterIntro();
    const resolveOutline = deferOutline(user);
    await renderApp({ user });
    await waitFor(() => expect(user.aiClient.getRequests('planOutline')).toHaveLength(1));

    await renderApp();
    await screen.findByText('Creating your plan');
    resolveOutline();

    expect(await findDayCard(1, 'available')).toBeOnTheScreen();
    expect(await readPlanStatuses(user)).toEqual(['active']);
  });

  it('requests the plan again when the connection returns', async () => {
    const user = await createUserAfterIntro();
    setDeviceState({ areFunctionsReachable: false });
    await renderApp({ user });
    await screen.findByText('Your plan didn’t come through');
    setDeviceState({ isConnected: false });
    await screen.findByText('You’re offline');

    setDeviceState({ isConnected: true, areFunctionsReachable: true });

    expect(await findDayCard(1, 'available')).toBeOnTheScreen();
  });

  it('takes over an attempt whose lease has expired', async () => {
    const user = await createTestMember({}, { status: 'generating', leaseExpiresAt: new Date(0) });

    await renderApp({ user });

    expect(await findDayCard(1, 'available')).toBeOnTheScreen();
  });

  it('leaves the Crisis sheet open when the plan arrives', async () => {
    const user = await createUserAfterIntro();
    const resolveOutline = deferOutline(user);
    await renderApp({ user });
    await screen.findByText('Creating your plan');
    await pressButton('Get help');

    resolveOutline();
    await waitFor(async () => expect(await readPlanStatuses(user)).toEqual(['active']));
    await pressButton('Close');

    expect(await findDayCard(1, 'available')).toBeOnTheScreen();
  });

  it('offers the check-in, not Retry, when the next plan has no answers', async () => {
    const user = await createTestMember({ isSubscriber: true }, { completedDayCount: 10 });

    await renderApp({ user, initialUrl: '/creating-plan' });

    expect(await screen.findByRole('button', { name: 'Start the check-in' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('builds the next plan after the check-in', async () => {
    const user = await createTestMember({ isSubscriber: true }, { completedDayCount: 10 });
    await seedIntro(user, { id: getCheckInConversationId(user.plan.id) });

    await renderApp({ user, initialUrl: '/creating-plan' });

    expect(await findDayCard(1, 'available')).toBeOnTheScreen();
    expect(await readPlanStatuses(user)).toEqual(['finished', 'active']);
  });
});

describe('Plan overview', () => {
  it('opens the Paywall when a free user taps Day 2 on the day after Day 1', async () => {
    const user = await createTestMember({}, { completedDayCount: 1, isNextDayLocked: true });
    user.clock.advanceBy(millisecondsInDay);
    await renderApp({ user });
    await pressButton('Plan');

    fireEvent.press(await findDayCard(2, 'locked'));

    expect(await screen.findByText('Restore purchases')).toBeOnTheScreen();
  });

  it('keeps Day 4 locked until local midnight after a subscriber completes Day 3 at 10:00', async () => {
    getBackend().clock.setNow('2027-03-01T10:00-05:00');
    const user = await createTestMember({ isSubscriber: true }, { completedDayCount: 2 });
    const planId = user.plan.id;
    const sessionId = getSessionConversationId(getDayId(planId, 3));
    await seedConversation(user, { id: sessionId, kind: 'session', stage: 'smallStep' });
    const { functions } = (await renderApp({ user })).firebase;
    await pressButton('Plan');
    await callFunction(functions, 'completeDay', {
      planId,
      dayNumber: 3,
      smallStepText: 'Text a friend',
    });
    await findDayCard(3, 'completed');

    user.clock.setNow('2027-03-01T23:59-05:00');
    await callFunction(functions, 'syncAccount', { timezone: 'America/New_York', country: 'US' });
    expect((await readDay(user, planId, 4))?.state).toBe('locked');
    expect(await findDayCard(4, 'locked')).toBeOnTheScreen();

    foregroundAppAt('2027-03-02T00:00-05:00');
    expect(await findDayCard(4, 'available')).toBeOnTheScreen();
  });

  it('tells a subscriber when a later day opens', async () => {
    await renderApp({ user: await createTestMember({ isSubscriber: true }) });
    await pressButton('Plan');

    fireEvent.press(await findDayCard(5, 'locked'));

    expect(
      await screen.findByText('Day 5 opens the day after you finish Day 4.'),
    ).toBeOnTheScreen();
  });
});
