import { setDeviceState } from './set-device-state';

export function returnFromBackground(): void {
  setDeviceState({ appState: 'background' });
  setDeviceState({ appState: 'active' });
}
