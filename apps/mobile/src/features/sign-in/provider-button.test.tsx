import { fireEvent, render, screen } from '@testing-library/react-native';
import { FirebaseError } from 'firebase/app';

import { ProviderButton } from './provider-button';

const mockSignIn = jest.fn();
jest.mock('./sign-in-data', () => ({ useSignInWithProvider: () => mockSignIn }));

// The Auth emulator links accounts that production refuses, so this refusal is mocked.
it('offers the email code when the address has another kind of account', async () => {
  mockSignIn.mockRejectedValue(
    new FirebaseError('auth/account-exists-with-different-credential', 'Account exists'),
  );
  render(<ProviderButton providerId="google" />);

  fireEvent.press(screen.getByRole('button', { name: 'Continue with Google' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/we’ll email you a code/);
});
