import { MAX_AI_CALLS_PER_MINUTE } from '@tendril/domain/limits';

import { getProfileRef } from '../../../services/functions/src/lib/user-refs';
import { screenUserText } from '../../../services/functions/src/safety/screen-user-text';
import { claimAiCall } from '../../../services/functions/src/usage/claim-ai-call';
import { MAX_COUNTED_MODEL_CALLS } from '../../../services/functions/src/usage/usage-limits';
import {
  createTestUser,
  CRISIS_TEXT,
  INDIRECT_CUE,
  readCounter,
  readProfile,
  type TestUser,
} from '../../support/integration';

/** The counters are shared by all users, so each test takes a month that no other test writes. */
async function startEmptyMonth(user: TestUser, month: string) {
  user.clock.setNow(`${month}-15T12:00Z`);
  const counterRef = user.firestore.doc(`safetyCounters/${month}`);
  await counterRef.delete();
  return counterRef;
}

describe('screenUserText', () => {
  it('needs no model when the detector finds a crisis', async () => {
    const user = await createTestUser();

    expect(await screenUserText(user, CRISIS_TEXT)).toBe('suicide');
    expect(user.aiClient.requests).toEqual([]);
  });

  it('records nothing for ordinary text', async () => {
    const user = await createTestUser();

    expect(await screenUserText(user, 'Work was long')).toBeNull();
    expect((await readProfile(user))?.lastCrisisAt).toBeNull();
  });

  it('records a crisis that only the model finds', async () => {
    const user = await createTestUser();
    user.aiClient.setAnswer('screening', { category: 'suicide' });

    await screenUserText(user, INDIRECT_CUE);

    expect((await readProfile(user))?.lastCrisisAt).toEqual(expect.any(Date));
    expect(await readCounter(user)).toMatchObject({
      hasCrisis: true,
      messagesSent: 0,
      modelCallCount: 1,
    });
  });

  it.each(['timeout', 'refused', 'truncated'] as const)(
    'rejects on the failure %s',
    async (code) => {
      const user = await createTestUser();
      user.aiClient.setFailure('screening', code);

      await expect(screenUserText(user, INDIRECT_CUE)).rejects.toMatchObject({ code });
    },
  );

  it('rejects an answer that is not a category', async () => {
    const user = await createTestUser();
    user.aiClient.setAnswer('screening', { category: 'maybe' });

    await expect(screenUserText(user, INDIRECT_CUE)).rejects.toMatchObject({
      code: 'invalidJson',
    });
  });

  it('asks the model at the rate limit', async () => {
    const user = await createTestUser();
    for (let index = 0; index < MAX_AI_CALLS_PER_MINUTE; index += 1) await claimAiCall(user);
    user.aiClient.setAnswer('screening', { category: 'abuse' });

    expect(await screenUserText(user, INDIRECT_CUE)).toBe('abuse');
  });

  it('uses the detector without consent and without model calls left', async () => {
    const user = await createTestUser();
    await claimAiCall(user, MAX_COUNTED_MODEL_CALLS);
    await getProfileRef(user).update({ aiConsentVersion: null });

    expect(await screenUserText(user, CRISIS_TEXT)).toBe('suicide');
  });

  it('sends nothing to the model without consent', async () => {
    const user = await createTestUser();
    await getProfileRef(user).update({ aiConsentVersion: null });

    await expect(screenUserText(user, INDIRECT_CUE)).rejects.toMatchObject({
      reason: 'consentRequired',
    });
    expect(user.aiClient.requests).toEqual([]);
  });

  it('restores no document of a deleted account', async () => {
    const user = await createTestUser();
    await getProfileRef(user).delete();

    await expect(screenUserText(user, CRISIS_TEXT)).rejects.toMatchObject({
      reason: 'accountDeleted',
    });
    expect(await readCounter(user)).toBeUndefined();
  });
});

describe('the monthly referral count', () => {
  it('holds counts and no identifier', async () => {
    const user = await createTestUser();
    const counterRef = await startEmptyMonth(user, '2001-01');

    await screenUserText(user, CRISIS_TEXT);
    user.clock.advanceBy(60_000);
    await screenUserText(user, 'My husband hits me');

    expect((await counterRef.get()).data()).toEqual({
      referralCount: 2,
      countsByCategory: { suicide: 1, abuse: 1 },
    });
  });

  it('counts a message that is screened twice as one', async () => {
    const user = await createTestUser();
    const counterRef = await startEmptyMonth(user, '2001-02');

    await screenUserText(user, CRISIS_TEXT);
    await screenUserText(user, CRISIS_TEXT);

    expect((await counterRef.get()).get('referralCount')).toBe(1);
  });
});
