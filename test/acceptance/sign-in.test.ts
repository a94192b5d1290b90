import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import {
  createTestMember,
  getBackend,
  pressButton,
  pressControl,
  renderApp,
  setDeviceState,
  typeText,
} from '../support/acceptance';

async function openSignIn() {
  const app = await renderApp();
  await pressControl('checkbox', 'I understand');
  await pressButton('Continue');
  await screen.findByLabelText('Email address');
  return app;
}

async function submitEmail(email = `${randomUUID()}@example.com`) {
  await typeText('Email address', email);
  await pressButton('Send code');
}

async function enterCode(transformCode = (code: string) => code) {
  const field = await screen.findByLabelText('6-digit code');
  fireEvent.changeText(field, transformCode(getBackend().mailer.getLatestCode()));
}

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

describe('Welcome', () => {
  it('keeps Continue disabled until the disclaimer is ticked', async () => {
    await renderApp();

    await pressControl('button', 'Continue');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
    expect(screen.queryByLabelText('Email address')).not.toBeOnTheScreen();
  });

  it('is not skipped by a deep link to sign-in', async () => {
    await renderApp({ initialUrl: '/sign-in' });

    expect(await screen.findByRole('checkbox', { name: 'I understand' })).not.toBeChecked();
  });

  it.each([
    ['/crisis', 'Close'],
    ['/terms', 'Back'],
    ['/unknown', 'Take me back'],
  ])('opens when a signed-out user leaves a deep link to %s', async (initialUrl, buttonName) => {
    await renderApp({ initialUrl });

    await pressButton(buttonName);

    expect(await screen.findByRole('checkbox', { name: 'I understand' })).toBeOnTheScreen();
  });
});

describe('sign-in with a code', () => {
  it('takes a new user to the intro', async () => {
    await openSignIn();

    await submitEmail();
    await enterCode();

    expect(await screen.findByRole('button', { name: /18 or older/ })).toBeOnTheScreen();
  });

  it('takes a member to Home, whatever the case and spacing', async () => {
    const { email } = await createTestMember();
    await openSignIn();

    await submitEmail(` ${email.toUpperCase()} `);
    await enterCode((code) => `${code.slice(0, 3)} - ${code.slice(3)}`);

    expect(await screen.findByRole('button', { name: 'Start Day 1' })).toBeOnTheScreen();
  });

  it('refuses a malformed address and keeps it in the field', async () => {
    await openSignIn();

    await submitEmail('sam@example');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue('sam@example');
  });

  it('says "Try again" after a wrong code, then accepts the right one', async () => {
    await openSignIn();
    await submitEmail();
    await enterCode(getWrongCode);
    await screen.findByText('That code doesn’t match. Try again.');

    await enterCode();

    expect(await screen.findByRole('button', { name: /18 or older/ })).toBeOnTheScreen();
  });

  it('sends a code on the second try after SMTP was down', async () => {
    const { mailer } = getBackend();
    mailer.isFailing = true;
    await openSignIn();
    await submitEmail();
    await screen.findByText(/We couldn’t send the email/);
    mailer.isFailing = false;

    await pressButton('Send code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
    expect(mailer.mails).toHaveLength(1);
  });

  it('returns to the code that was just sent after Back', async () => {
    await openSignIn();
    await submitEmail();
    await screen.findByLabelText('6-digit code');
    await pressButton('Back');

    await pressButton('Send code');

    expect(await screen.findByLabelText('6-digit code')).toBeOnTheScreen();
    expect(getBackend().mailer.mails).toHaveLength(1);
  });

  it('is unavailable offline', async () => {
    await openSignIn();

    setDeviceState({ isConnected: false });

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
  });
});

describe('sign-in with a provider', () => {
  async function openSignInWithCredential(providerId: string) {
    const { email } = await createTestMember();
    const idToken = JSON.stringify({ sub: randomUUID(), email, email_verified: true });
    const { services } = await openSignIn();
    services.identityProviders.requestCredential.mockResolvedValue(
      new OAuthProvider(providerId).credential({ idToken }),
    );
  }

  if (Platform.OS === 'ios') {
    it('opens the account that has the Apple address', async () => {
      await openSignInWithCredential('apple.com');

      fireEvent(await screen.findByTestId('apple-button'), 'buttonPress');

      expect(await screen.findByRole('button', { name: 'Start Day 1' })).toBeOnTheScreen();
    });
  }

  it('opens the account that has the Google address', async () => {
    await openSignInWithCredential('google.com');

    await pressButton('Continue with Google');

    expect(await screen.findByRole('button', { name: 'Start Day 1' })).toBeOnTheScreen();
  });

  it('shows no error when the user cancels', async () => {
    const { services } = await openSignIn();
    services.identityProviders.requestCredential.mockResolvedValue(null);

    await pressButton('Continue with Google');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Continue with Google' })).not.toBeBusy(),
    );
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
