import { fireEvent, render, screen } from '@testing-library/react-native';

import { advanceSeconds } from '../../../../../test/support/advance-seconds';
import { ResendButton } from './resend-button';

const mockRequestCode = jest.fn(() => Promise.resolve());
jest.mock('./sign-in-data', () => ({ useRequestCode: () => mockRequestCode }));

beforeEach(() => {
  jest.useFakeTimers();
  render(<ResendButton email="sam@example.com" onResent={jest.fn()} />);
});

afterEach(() => {
  jest.useRealTimers();
});

it('is not offered after 29 seconds', () => {
  advanceSeconds(29);

  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('is enabled after 30 seconds', () => {
  advanceSeconds(30);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

it('counts the time in which timers were paused', () => {
  jest.setSystemTime(Date.now() + 60_000);

  advanceSeconds(1);

  expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
});

it('requests a code and restarts the countdown', async () => {
  advanceSeconds(45);

  fireEvent.press(screen.getByRole('button', { name: 'Resend code' }));

  expect(await screen.findByText(/resend in 30 s/)).toBeOnTheScreen();
  expect(mockRequestCode).toHaveBeenCalledWith('sam@example.com');
});
