import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Button } from './button';
import { DoubleTapGuard } from './double-tap-guard';

function createLayers({ isUpperLayerOpen }: { isUpperLayerOpen: boolean }) {
  return (
    <View>
      <Button label="Close" />
      <DoubleTapGuard />
      {isUpperLayerOpen && <DoubleTapGuard />}
    </View>
  );
}

/** The guard's animation plays once for each mount, so a new instance is a restart. */
function getLowerGuard() {
  return screen.UNSAFE_getAllByType(DoubleTapGuard)[0]?.children[0];
}

function closeUpperLayer(delayAfterPressMs: number) {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  jest.advanceTimersByTime(delayAfterPressMs);
  screen.rerender(createLayers({ isUpperLayerOpen: false }));
}

beforeEach(() => {
  jest.useFakeTimers();
  render(createLayers({ isUpperLayerOpen: true }));
});

it('restarts when a press closes the layer above it', () => {
  const firstGuard = getLowerGuard();

  closeUpperLayer(50);

  expect(getLowerGuard() === firstGuard).toBe(false);
});

it('does not restart when the layer above it closes long after a press', () => {
  const firstGuard = getLowerGuard();

  closeUpperLayer(1000);

  expect(getLowerGuard() === firstGuard).toBe(true);
});
