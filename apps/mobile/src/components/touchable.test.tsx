import { fireEvent, render, screen } from '@testing-library/react-native';

import { tapAt } from '../../../../test/support/tap-at';
import { Touchable } from './touchable';

jest.unmock('@/lib/double-tap');

const onSecondPress = jest.fn();
// Each test starts long after the taps of the one before it.
let startMs = 0;

function tapControl(name: string, { pageX = 100, delayMs = 0 } = {}) {
  tapAt(screen.getByRole('button', { name }), { pageX, pageY: 100, timestamp: startMs + delayMs });
}

beforeEach(() => {
  startMs += 10_000;
  render(
    <>
      <Touchable aria-label="First" />
      <Touchable aria-label="Second" onPress={onSecondPress} />
    </>,
  );
});

it('is pressed once by a double tap', () => {
  tapControl('Second');
  tapControl('Second', { delayMs: 200 });

  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

it('ignores the second tap of a double tap that began on another control', () => {
  tapControl('First');
  tapControl('Second', { pageX: 110, delayMs: 200 });

  expect(onSecondPress).not.toHaveBeenCalled();
});

it.each([
  ['a quick tap at another point', { pageX: 150, delayMs: 100 }],
  ['a later tap at the same point', { delayMs: 400 }],
])('accepts %s', (_case, tap) => {
  tapControl('First');
  tapControl('Second', tap);

  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

it('does not extend the interval for an ignored tap', () => {
  tapControl('First');
  tapControl('Second', { delayMs: 250 });
  tapControl('Second', { delayMs: 500 });

  expect(onSecondPress).toHaveBeenCalledTimes(1);
});

it('accepts a press without a tap right after a tap', () => {
  tapControl('Second');
  fireEvent.press(screen.getByRole('button', { name: 'Second' }));

  expect(onSecondPress).toHaveBeenCalledTimes(2);
});
