import type { AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';

export interface DeviceState {
  /** What NetInfo reports. */
  isConnected: boolean;
  /** While false, every callable fails as it does without a network. */
  areFunctionsReachable: boolean;
  appState: AppStateStatus;
  microphonePermission: 'granted' | 'undetermined' | 'denied';
  /** What the user answers when an undetermined permission is requested. */
  microphonePromptAnswer: 'granted' | 'denied';
  recordingDurationMs: number;
  recordingLevelDbfs: number;
}

/** What the mocks of native modules report. It is reset before each test. */
export const deviceState = createStore<DeviceState>(() => ({
  isConnected: true,
  areFunctionsReachable: true,
  appState: 'active',
  microphonePermission: 'granted',
  microphonePromptAnswer: 'granted',
  recordingDurationMs: 3000,
  recordingLevelDbfs: -20,
}));

export function resetDeviceState(): void {
  deviceState.setState(deviceState.getInitialState());
}

/** Returns a function that removes the listener. */
export function watchDeviceState<Name extends keyof DeviceState>(
  name: Name,
  listener: (value: DeviceState[Name]) => void,
): () => void {
  return deviceState.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) listener(state[name]);
  });
}
