import { getSessionConversationId } from '@tendril/domain/ids';
import { PLAN_DAY_COUNT } from '@tendril/domain/limits';

import { completeDay } from '../../../services/functions/src/days/complete-day';
import { getUserCollection } from '../../../services/functions/src/lib/user-refs';
import {
  createTestUser,
  getLastPrompt,
  seedMessages,
  type PlanOptions,
  type UserOptions,
} from '../../support/integration';
import { setUpPlan, SUGGESTED_STEP } from './set-up-plan';

const NOW = new Date('2027-01-09T10:00-05:00');
const NEXT_MIDNIGHT = new Date('2027-01-10T00:00-05:00');
const CUSTOM_STEP = 'Water the plants';
const CRISIS_STEP = 'I am going to kill myself tonight';
const WITHOUT_CONSENT = { aiConsentVersion: null, aiConsentAt: null };

async function setUpSession(userOptions?: UserOptions, planOptions?: PlanOptions) {
  const user = await createTestUser({ timezone: 'America/New_York', ...userOptions });
  user.clock.setNow(NOW);
  const plan = await setUpPlan(user, planOptions);
  await plan.seedSession('smallStep');
  const readSteps = async () =>
    (await getUserCollection(user, 'smallSteps').get()).docs.map((step) => step.data());
  return { ...user, ...plan, readSteps };
}

describe('completeDay', () => {
  it('completes the day and its session', async () => {
    const { submitStep, readDay, readSession } = await setUpSession();

    await submitStep(SUGGESTED_STEP);

    expect(await readDay(1)).toMatchObject({ state: 'completed', completedAt: NOW });
    expect(await readSession()).toMatchObject({ stage: 'done' });
  });

  it('stores the small step without extra whitespace', async () => {
    const { submitStep, readSteps, dayId } = await setUpSession();

    await submitStep(' Water \n the  plants ');

    expect(await readSteps()).toEqual([
      { id: dayId, dayId, text: CUSTOM_STEP, done: false, doneAt: null, createdAt: NOW },
    ]);
  });

  it('schedules the next day for local midnight', async () => {
    const { submitStep, readPlan } = await setUpSession();

    await submitStep(SUGGESTED_STEP);

    expect(await readPlan()).toMatchObject({ completedDayCount: 1, nextUnlockAt: NEXT_MIDNIGHT });
  });

  it('finishes the plan with the last day', async () => {
    const planOptions = { completedDayCount: PLAN_DAY_COUNT - 1 };
    const { submitStep, readPlan } = await setUpSession({ isSubscriber: true }, planOptions);

    await submitStep(SUGGESTED_STEP);

    expect(await readPlan()).toMatchObject({ status: 'finished', nextUnlockAt: null });
  });

  it('finishes a started session after the subscription expired', async () => {
    const userOptions = { subscriptionExpiresAt: new Date('2027-01-01') };
    const { submitStep, readDay } = await setUpSession(userOptions, { completedDayCount: 3 });

    await submitStep(SUGGESTED_STEP);

    expect(await readDay(4)).toMatchObject({ state: 'completed' });
  });

  it('completes the day once for two devices', async () => {
    const { submitStep, readPlan, readSteps } = await setUpSession();

    await Promise.all([submitStep(SUGGESTED_STEP), submitStep('Text a friend')]);

    expect(await readSteps()).toHaveLength(1);
    expect(await readPlan()).toMatchObject({ completedDayCount: 1 });
  });

  it('changes nothing when repeated on a later date', async () => {
    const { submitStep, readPlan, readSteps, clock } = await setUpSession();
    await submitStep(SUGGESTED_STEP);
    clock.setNow(NEXT_MIDNIGHT);

    await submitStep(CUSTOM_STEP);

    expect(await readSteps()).toMatchObject([{ text: SUGGESTED_STEP }]);
    expect(await readPlan()).toMatchObject({ nextUnlockAt: NEXT_MIDNIGHT });
  });

  it('refuses a session that has not reached the small step', async () => {
    const { submitStep, seedSession } = await setUpSession();
    await seedSession('reflection');

    await expect(submitStep(SUGGESTED_STEP)).rejects.toMatchObject({ reason: 'wrongState' });
  });

  it('refuses a locked day', async () => {
    const planOptions = { completedDayCount: 1, isNextDayLocked: true };
    const { submitStep } = await setUpPlan(await createTestUser(), planOptions);

    await expect(submitStep(SUGGESTED_STEP)).rejects.toMatchObject({ reason: 'wrongState' });
  });

  it('refuses an unknown plan', async () => {
    const user = await createTestUser();
    const request = { planId: 'unknown', dayNumber: 1, smallStepText: CUSTOM_STEP };

    await expect(completeDay(user, request)).rejects.toMatchObject({ reason: 'notFound' });
  });
});

describe('the screening of a small step', () => {
  it('needs no model for a suggested step', async () => {
    const { submitStep, aiClient } = await setUpSession();

    await submitStep(SUGGESTED_STEP);

    expect(aiClient.requests).toEqual([]);
  });

  it('sees the session’s last answers', async () => {
    const session = await setUpSession();
    await seedMessages(session, ['Nothing will change'], getSessionConversationId(session.dayId));

    await session.submitStep('Find a new home for my cat');

    expect(getLastPrompt(session, 'screening')).toContain('Nothing will change');
  });

  it('keeps the day open when the model finds a crisis', async () => {
    const { submitStep, readDay, aiClient } = await setUpSession();
    aiClient.setAnswer('screening', { category: 'selfHarm' });

    expect(await submitStep(CUSTOM_STEP)).toEqual({ crisisCategory: 'selfHarm' });
    expect(await readDay(1)).toMatchObject({ state: 'available' });
  });

  it('keeps the day open when the model fails', async () => {
    const { submitStep, readDay, aiClient } = await setUpSession();
    aiClient.setFailure('screening', 'timeout');

    await expect(submitStep(CUSTOM_STEP)).rejects.toMatchObject({ code: 'timeout' });
    expect(await readDay(1)).toMatchObject({ state: 'available' });
  });

  it('completes the day without the model after consent is withdrawn', async () => {
    const { submitStep, readDay, aiClient } = await setUpSession(WITHOUT_CONSENT);

    await submitStep(CUSTOM_STEP);

    expect(aiClient.requests).toEqual([]);
    expect(await readDay(1)).toMatchObject({ state: 'completed' });
  });

  it('runs the detector after consent is withdrawn', async () => {
    const { submitStep } = await setUpSession(WITHOUT_CONSENT);

    expect(await submitStep(CRISIS_STEP)).toEqual({ crisisCategory: 'suicide' });
  });
});
