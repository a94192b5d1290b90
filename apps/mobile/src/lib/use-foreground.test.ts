import { renderHook } from '@testing-library/react-native';

import { setDeviceState } from '../../../../test/support/device/set-device-state';
import { useForeground } from './use-foreground';

it('reports one return although Face ID then makes the app inactive', () => {
  const listener = jest.fn();
  renderHook(() => useForeground(listener));

  for (const appState of ['background', 'active', 'inactive', 'active'] as const) {
    setDeviceState({ appState });
  }

  expect(listener).toHaveBeenCalledTimes(1);
});
