import { FIVE_SENSES } from '@tendril/domain/exercises/grounding-exercises';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../../test/support/press-button';
import { GroundingPlayer } from './grounding-player';

jest.mock('expo-router', () => ({}));
jest.useFakeTimers();

const onComplete = jest.fn();

function renderPlayer() {
  render(<GroundingPlayer exercise={FIVE_SENSES} onComplete={onComplete} onClose={jest.fn()} />);
}

it('completes when every step is skipped', async () => {
  renderPlayer();

  for (let index = 0; index < FIVE_SENSES.steps.length; index++) await pressButton('Skip');

  expect(onComplete).toHaveBeenCalledTimes(1);
});

it('returns to the previous step', async () => {
  renderPlayer();
  await pressButton('Next');

  await pressButton('Previous step');

  expect(screen.getByRole('heading', { name: 'Five things you can see' })).toBeOnTheScreen();
});

it('checks every item up to the pressed one', () => {
  renderPlayer();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Found 3 of 5' }));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it('starts the next step with no item checked', async () => {
  renderPlayer();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Found 5 of 5' }));

  await pressButton('Next');

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
});
