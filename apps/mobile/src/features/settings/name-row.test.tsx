import { fireEvent, render, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../../test/support/press-button';
import { NameRow } from './name-row';

const mockUpdatePreferences = jest.fn();
jest.mock('@/features/account/profile-data', () => ({
  useUpdatePreferences: () => mockUpdatePreferences,
}));

it.each([
  ['blank', '  ', /Enter a name/],
  ['invisible', '\u200B\u200F', /Enter a name/],
  ['oversized', 'a'.repeat(41), /40 characters or fewer/],
])('refuses a name that is %s', async (_description, name, expectedError) => {
  render(<NameRow displayName="Sam" disabled={false} />);
  await pressButton(/^Name/);
  fireEvent.changeText(screen.getByLabelText('Your name'), name);

  await pressButton('Save');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(mockUpdatePreferences).not.toHaveBeenCalled();
});
