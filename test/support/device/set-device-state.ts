import { act } from '@testing-library/react-native';

import { deviceState, type DeviceState } from './device-state';

/** Changes what the native modules report, before or after rendering. */
export function setDeviceState(changes: Partial<DeviceState>): void {
  act(() => {
    deviceState.setState(changes);
  });
}
