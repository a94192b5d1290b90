import type { AppStateStatus } from 'react-native';

import { deviceState, watchDeviceState } from './device-state';

export default {
  get currentState(): AppStateStatus {
    return deviceState.getState().appState;
  },
  addEventListener: jest.fn((eventName: string, listener: (state: AppStateStatus) => void) => ({
    remove: watchDeviceState('appState', (appState) => {
      if (eventName === 'change') listener(appState);
    }),
  })),
};
