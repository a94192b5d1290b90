import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { pressButton } from '../../../../../test/support/press-button';
import { renderWithServices } from '../../../../../test/support/render-with-services';
import { EmailScreen } from './email-screen';

const mockIsFocused = jest.fn();
jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useNavigation: () => ({ isFocused: mockIsFocused }),
}));
jest.mock('./provider-list', () => ({ ProviderList: () => null }));
jest.mock('./sign-in-data', () => ({ useRequestCode: () => () => Promise.resolve() }));

async function requestCode() {
  renderWithServices(<EmailScreen />);
  fireEvent.changeText(screen.getByLabelText('Email address'), 'sam@example.com');
  await pressButton('Send code');
  await screen.findByRole('button', { name: 'Send code', busy: false });
}

it('opens the code screen once the code is sent', async () => {
  mockIsFocused.mockReturnValue(true);

  await requestCode();

  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/sign-in/code',
    params: { email: 'sam@example.com' },
  });
});

it('does not open the code screen after the user has left', async () => {
  mockIsFocused.mockReturnValue(false);

  await requestCode();

  expect(router.navigate).not.toHaveBeenCalled();
});
