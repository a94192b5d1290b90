import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './text-field';

function renderField(length: number) {
  render(<TextField label="Name" value={'a'.repeat(length)} characterLimit={40} />);
}

it('shows no counter far from the limit', () => {
  renderField(10);

  expect(screen.queryByText(/characters/)).not.toBeOnTheScreen();
});

it('shows a plain counter at the limit', () => {
  renderField(40);

  expect(screen.getByText('40 of 40 characters')).toBeOnTheScreen();
});

it('shows an error over the limit', () => {
  renderField(41);

  expect(screen.getByRole('alert')).toHaveTextContent(/too long: 41 of 40/);
});

it('announces an error to the screen reader', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  render(<TextField label="Name" value="" error="Enter a name." />);

  expect(announce).toHaveBeenCalledWith('Enter a name.');
});
