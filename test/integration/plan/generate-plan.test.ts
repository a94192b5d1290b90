import { getCheckInConversationId } from '@tendril/domain/ids';

import { getProfileRef, getUserCollection } from '../../../services/functions/src/lib/user-refs';
import { claimPlan } from '../../../services/functions/src/plan/claim-plan';
import { generatePlan } from '../../../services/functions/src/plan/generate-plan';
import { DEFAULT_DAY_SCRIPT, DEFAULT_PLAN_OUTLINE } from '../../fakes/fake-ai-client';
import {
  createTestUser,
  readCounter,
  readDays,
  readPlans,
  seedIntro,
  seedPlan,
  type TestUser,
  type UserOptions,
} from '../../support/integration';

async function createUserAfterIntro(options?: UserOptions) {
  const user = await createTestUser(options);
  await seedIntro(user, { stressors: ['Night shifts'], startedAt: new Date('2027-01-01') });
  return user;
}

async function createUserAfterCheckIn(options?: UserOptions) {
  const user = await createUserAfterIntro(options);
  const { plan } = await seedPlan(user, {
    completedDayCount: 10,
    days: { 4: { title: 'One kind no' } },
  });
  await seedIntro(user, { id: getCheckInConversationId(plan.id), stressors: ['Moving house'] });
  return user;
}

function getPromptText(user: TestUser) {
  return user.aiClient.requests
    .flatMap(({ messages }) => messages.map(({ content }) => content))
    .join('\n');
}

describe('the first plan', () => {
  it('has Day 1 available and nine locked days', async () => {
    const user = await createUserAfterIntro();

    const { planId } = await generatePlan(user);

    const states = (await readDays(user, planId)).map(({ state }) => state);
    expect(states).toEqual(['available', ...Array.from({ length: 9 }, () => 'locked')]);
  });

  it('needs a finished intro', async () => {
    await expect(generatePlan(await createTestUser())).rejects.toMatchObject({
      reason: 'wrongState',
    });
  });

  it('needs AI consent', async () => {
    const user = await createUserAfterIntro({ aiConsentVersion: null });

    await expect(generatePlan(user)).rejects.toMatchObject({ reason: 'consentRequired' });
  });

  it('counts no model call for a plan that is already active', async () => {
    const user = await createUserAfterIntro();
    await generatePlan(user);

    await generatePlan(user);

    expect(await readCounter(user)).toMatchObject({ modelCallCount: 11 });
  });

  it('is built from the answers without the name', async () => {
    const user = await createUserAfterIntro({ displayName: 'Marisol' });

    await generatePlan(user);

    expect(getPromptText(user)).toContain('Night shifts');
    expect(getPromptText(user)).not.toContain('Marisol');
  });

  it('leaves out answers from before a memory was deleted', async () => {
    const user = await createUserAfterIntro({ contextStartAt: new Date('2027-01-02') });

    await generatePlan(user);

    expect(getPromptText(user)).not.toContain('Night shifts');
  });

  it('is built once when two devices ask at the same time', async () => {
    const user = await createUserAfterIntro();

    await Promise.all([generatePlan(user), generatePlan(user)]);

    expect(await readPlans(user)).toMatchObject([{ status: 'active' }]);
    expect(user.aiClient.getRequests('planOutline')).toHaveLength(1);
  });
});

describe('invalid output', () => {
  const [firstDay, ...laterDays] = DEFAULT_PLAN_OUTLINE.days;

  it('is retried twice', async () => {
    const user = await createUserAfterIntro();
    user.aiClient.queueFailures('planOutline', 'invalidJson');
    user.aiClient.queueFailures('planDay', 'truncated');

    expect(await generatePlan(user)).toMatchObject({ status: 'active' });
  });

  it('fails the plan at the third answer over all requests', async () => {
    const user = await createUserAfterIntro();
    user.aiClient.queueFailures('planOutline', 'invalidJson');
    user.aiClient.queueFailures('planDay', 'invalidJson', 2);

    await expect(generatePlan(user)).rejects.toMatchObject({ code: 'invalidJson' });

    expect(await readPlans(user)).toMatchObject([{ status: 'failed' }]);
  });

  it.each([
    ['nine days', 'planOutline', { ...DEFAULT_PLAN_OUTLINE, days: laterDays }],
    [
      'a repeated day number',
      'planOutline',
      { ...DEFAULT_PLAN_OUTLINE, days: [{ ...firstDay, day: 2 }, ...laterDays] },
    ],
    ['one prompt', 'planDay', { ...DEFAULT_DAY_SCRIPT, prompts: ['How are you?'] }],
    ['a dose', 'planDay', { ...DEFAULT_DAY_SCRIPT, instructions: 'Take 5 mg of melatonin first.' }],
  ] as const)('includes %s', async (_problem, task, answer) => {
    const user = await createUserAfterIntro();
    user.aiClient.setAnswer(task, answer);

    await expect(generatePlan(user)).rejects.toMatchObject({ code: 'invalidJson' });
  });
});

describe('an interrupted attempt', () => {
  it('is retried as the same plan after a timeout', async () => {
    const user = await createUserAfterIntro();
    user.aiClient.queueFailures('planOutline', 'timeout');
    await expect(generatePlan(user)).rejects.toMatchObject({ code: 'timeout' });

    await generatePlan(user);

    expect(await readPlans(user)).toMatchObject([{ status: 'active', planNumber: 1 }]);
  });

  it('is taken over once the lease of a dead function has expired', async () => {
    const user = await createUserAfterIntro();
    const { plan } = await claimPlan(user);
    user.clock.advanceBy(151_000);

    expect(await generatePlan(user)).toEqual({ planId: plan.id, status: 'active' });
  });

  it('writes nothing after the account is deleted', async () => {
    const user = await createUserAfterIntro();
    user.aiClient.setAnswer('planOutline', async () => {
      await user.firestore.recursiveDelete(getProfileRef(user));
      return DEFAULT_PLAN_OUTLINE;
    });

    await expect(generatePlan(user)).rejects.toMatchObject({ reason: 'accountDeleted' });

    expect(await getProfileRef(user).listCollections()).toEqual([]);
  });
});

describe('the next plan', () => {
  it('needs a subscription', async () => {
    const user = await createUserAfterCheckIn();

    await expect(generatePlan(user)).rejects.toMatchObject({ reason: 'subscriptionRequired' });
  });

  it('leaves the finished plan in place', async () => {
    const user = await createUserAfterCheckIn({ isSubscriber: true });

    await generatePlan(user);

    expect(await readPlans(user)).toMatchObject([{ status: 'finished' }, { status: 'active' }]);
  });

  it.each([
    ['the check-in', 'Moving house'],
    ['the earlier days', 'One kind no'],
    ['the exercises that helped', '"helpfulExerciseIds":["values"]'],
  ])('is built from %s', async (_source, expectedText) => {
    const user = await createUserAfterCheckIn({ isSubscriber: true });
    await getUserCollection(user, 'exerciseFeedback')
      .doc('values')
      .set({ id: 'values', didHelp: true, updatedAt: new Date() });

    await generatePlan(user);

    expect(getPromptText(user)).toContain(expectedText);
  });
});
