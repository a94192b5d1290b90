import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './button';

function pressSave() {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('ignores a second press while the first is pending', () => {
  const onPress = jest.fn(() => new Promise(() => undefined));
  render(<Button label="Save" onPress={onPress} />);

  pressSave();
  pressSave();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('accepts a press again once the first has settled', async () => {
  const onPress = jest.fn(() => Promise.resolve());
  render(<Button label="Save" onPress={onPress} />);
  pressSave();
  await act(() => Promise.resolve());

  pressSave();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it('ignores a press while busy', () => {
  const onPress = jest.fn();
  render(<Button label="Save" busy onPress={onPress} />);

  pressSave();

  expect(onPress).not.toHaveBeenCalled();
});
