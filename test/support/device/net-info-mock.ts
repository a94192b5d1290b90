import { deviceState, watchDeviceState } from './device-state';

export default {
  configure: jest.fn(),
  refresh: jest.fn(() => Promise.resolve()),
  addEventListener(listener: (state: { isConnected: boolean }) => void): () => void {
    listener({ isConnected: deviceState.getState().isConnected });
    return watchDeviceState('isConnected', (isConnected) => {
      listener({ isConnected });
    });
  },
};
