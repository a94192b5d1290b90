import { millisecondsInHour } from 'date-fns/constants';

import { getSignInRecordRef } from '../../../services/functions/src/auth/sign-in-records';
import { createTestDependencies } from '../../support/integration';
import { createIsolatedDependencies } from '../../support/isolated-dependencies';
import {
  createSignInFlow,
  repeatConcurrently,
  repeatInSequence,
  RESEND_DELAY_MS,
} from './sign-in-flow';

describe('requestCode', () => {
  it('mails a code to the normalized address', async () => {
    const flow = createSignInFlow();

    await createSignInFlow(flow, ` ${flow.email.toUpperCase()} `).sendCode();

    expect(flow.mailer.mails).toMatchObject([{ address: flow.email }]);
  });

  it('stores neither the code nor the address', async () => {
    const { sendCode, firestore, mailer, email } = createSignInFlow();

    await sendCode();

    const json = JSON.stringify((await getSignInRecordRef(firestore, email).get()).data());
    expect(json).not.toMatch(new RegExp(`\\b${mailer.getLatestCode()}\\b|example\\.com`));
  });

  it('refuses a list of addresses', async () => {
    const flow = createSignInFlow(createTestDependencies(), 'sam@example.com,kim@example.com');

    expect(await flow.sendCode()).toBe('invalidEmail');
  });

  it.each([
    [RESEND_DELAY_MS - 1, 'resendTooSoon'],
    [RESEND_DELAY_MS, 'accepted'],
  ])('answers a resend after %d ms with %s', async (delayMs, expected) => {
    const { sendCode, clock } = createSignInFlow();
    await sendCode();

    clock.advanceBy(delayMs);

    expect(await sendCode()).toBe(expected);
  });

  it('sends a new code at once after the previous one was used', async () => {
    const { sendCode, submitCode } = createSignInFlow();
    await sendCode();
    await submitCode();

    expect(await sendCode()).toBe('accepted');
  });

  it.each([
    [0, 'tooManyCodes'],
    [millisecondsInHour, 'accepted'],
  ])('answers a sixth request after %d ms with %s', async (delayMs, expected) => {
    const { sendCode, clock, mailer } = createSignInFlow();
    await repeatInSequence(5, () => sendCode().then(() => clock.advanceBy(RESEND_DELAY_MS)));

    clock.advanceBy(delayMs);

    expect(mailer.mails).toHaveLength(5);
    expect(await sendCode()).toBe(expected);
  });

  it('sends one mail for concurrent requests', async () => {
    const { sendCode, mailer } = createSignInFlow();

    await repeatConcurrently(4, sendCode);

    expect(mailer.mails).toHaveLength(1);
  });

  it('refuses further addresses at the hourly quota', async () => {
    const dependencies = { ...createIsolatedDependencies(), maxSignInCodesPerHour: 2 };

    const outcomes = await repeatInSequence(3, () => createSignInFlow(dependencies).sendCode());

    expect(outcomes).toEqual(['accepted', 'accepted', 'tooManyCodes']);
  });

  it('never exceeds the hourly quota for concurrent addresses', async () => {
    const dependencies = { ...createIsolatedDependencies(), maxSignInCodesPerHour: 5 };

    await repeatConcurrently(20, () => createSignInFlow(dependencies).sendCode());

    expect(dependencies.mailer.mails.length).toBeLessThanOrEqual(5);
  });

  it('counts undelivered codes against no limit of the address', async () => {
    const { sendCode, mailer } = createSignInFlow();
    mailer.isFailing = true;
    await repeatInSequence(5, sendCode);

    mailer.isFailing = false;

    expect(await sendCode()).toBe('accepted');
  });

  it('keeps the delivered code valid when a resend fails', async () => {
    const { sendCode, submitCode, mailer, clock } = createSignInFlow();
    await sendCode();
    clock.advanceBy(RESEND_DELAY_MS);
    mailer.isFailing = true;

    await sendCode();

    expect(await submitCode()).toBe('accepted');
  });
});
