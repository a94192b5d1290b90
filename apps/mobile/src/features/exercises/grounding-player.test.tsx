import { FIVE_SENSES } from '@tendril/domain/exercises/grounding-exercises';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { GroundingPlayer } from './grounding-player';

jest.mock('expo-router', () => ({}));
jest.useFakeTimers();

const onComplete = jest.fn();

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function renderPlayer() {
  render(<GroundingPlayer exercise={FIVE_SENSES} onComplete={onComplete} onClose={jest.fn()} />);
}

it('completes when every step is skipped', () => {
  renderPlayer();

  FIVE_SENSES.steps.forEach(() => pressButton('Skip'));

  expect(onComplete).toHaveBeenCalledTimes(1);
});

it('returns to the previous step', () => {
  renderPlayer();
  pressButton('Next');

  pressButton('Previous step');

  expect(screen.getByRole('heading', { name: 'Five things you can see' })).toBeOnTheScreen();
});

it('checks every item up to the pressed one', () => {
  renderPlayer();

  fireEvent.press(screen.getByRole('checkbox', { name: 'Found 3 of 5' }));

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);
});

it('starts the next step with no item checked', () => {
  renderPlayer();
  fireEvent.press(screen.getByRole('checkbox', { name: 'Found 5 of 5' }));

  pressButton('Next');

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(4);
});
