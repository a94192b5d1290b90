import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tendril/domain/sign-in';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { createTestUser } from '../../support/integration';
import {
  createSignInFlow,
  repeatConcurrently,
  repeatInSequence,
  RESEND_DELAY_MS,
} from './sign-in-flow';

const LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * millisecondsInMinute;

async function startSignIn(flow = createSignInFlow()) {
  await flow.sendCode();
  return flow;
}

afterEach(() => jest.restoreAllMocks());

describe('verifyCode', () => {
  it('accepts a pasted code with spaces and a dash', async () => {
    const { submitCode, mailer } = await startSignIn();

    expect(await submitCode(mailer.getLatestCode().replace(/^\d{3}/, ' $& - '))).toBe('accepted');
  });

  it('accepts a code once, even from concurrent calls', async () => {
    const { submitCode } = await startSignIn();

    expect(await repeatConcurrently(2, submitCode)).toEqual(['accepted', 'expiredCode']);
  });

  it.each([
    [LIFETIME_MS - 1, 'accepted'],
    [LIFETIME_MS, 'expiredCode'],
  ])('answers a code that is %d ms old with %s', async (ageMs, expected) => {
    const { submitCode, clock } = await startSignIn();

    clock.advanceBy(ageMs);

    expect(await submitCode()).toBe(expected);
  });

  it('refuses the code of another address', async () => {
    const otherFlow = await startSignIn();

    expect(await createSignInFlow(otherFlow).submitCode()).toBe('expiredCode');
  });

  it.each([
    [4, 'accepted'],
    [5, 'tooManyAttempts'],
  ])('answers the right code after %d wrong attempts with %s', async (attemptCount, expected) => {
    const { submitCode, submitWrongCode } = await startSignIn();

    await repeatInSequence(attemptCount, submitWrongCode);

    expect(await submitCode()).toBe(expected);
  });

  it('counts each of several concurrent wrong attempts', async () => {
    const { submitCode, submitWrongCode } = await startSignIn();

    await repeatConcurrently(5, submitWrongCode);

    expect(await submitCode()).toBe('tooManyAttempts');
  });

  it('does not count an incomplete code as an attempt', async () => {
    const { submitCode } = await startSignIn();

    await repeatInSequence(5, () => submitCode('123'));

    expect(await submitCode()).toBe('accepted');
  });

  it.each([
    [0, 'tooManyCodes'],
    [millisecondsInDay, 'accepted'],
  ])('answers a request %d ms after 15 wrong attempts with %s', async (delayMs, expected) => {
    const { sendCode, submitWrongCode, clock } = createSignInFlow();
    await repeatInSequence(3, async () => {
      await sendCode();
      await repeatInSequence(5, submitWrongCode);
      clock.advanceBy(RESEND_DELAY_MS);
    });

    clock.advanceBy(delayMs);

    expect(await sendCode()).toBe(expected);
  });

  it('creates a user with a verified address', async () => {
    const { submitCode, auth, email } = await startSignIn();

    await submitCode();

    expect(await auth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
  });

  it('issues a returning user a token for the same uid', async () => {
    const user = await createTestUser();
    const createCustomToken = jest.spyOn(user.auth, 'createCustomToken');
    const { submitCode } = await startSignIn(createSignInFlow(user, user.email));

    await submitCode();

    expect(createCustomToken).toHaveBeenCalledWith(user.uid);
  });
});

describe('verifyCode for an address that someone registered without verifying it', () => {
  async function startSignInAfterRegistration() {
    const flow = await startSignIn();
    const { uid } = await flow.auth.createUser({ email: flow.email, password: 'not-the-owner' });
    await flow.auth.updateUser(uid, { providerToLink: { providerId: 'google.com', uid } });
    return { ...flow, uid };
  }

  it('removes every earlier login', async () => {
    const { submitCode, auth, email } = await startSignInAfterRegistration();

    await submitCode();

    expect(await auth.getUserByEmail(email)).toMatchObject({
      emailVerified: true,
      passwordHash: undefined,
      providerData: [],
    });
  });

  it('revokes the earlier refresh tokens', async () => {
    const { submitCode, auth, uid } = await startSignInAfterRegistration();
    const revokeRefreshTokens = jest.spyOn(auth, 'revokeRefreshTokens');

    await submitCode();

    expect(revokeRefreshTokens).toHaveBeenCalledWith(uid);
  });
});
