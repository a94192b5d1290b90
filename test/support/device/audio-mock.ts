import type { RecordingStatus } from 'expo-audio';

import { deviceState } from './device-state';

type StatusListener = (status: Partial<RecordingStatus>) => void;

export const RECORDING_URI = 'file:///cache/recording.m4a';

const statusListeners = new Set<StatusListener>();

/** Ends the recording as the device does at its time limit or, with `hasError`, on a failure. */
export function finishRecording(status: Partial<RecordingStatus> = {}): void {
  for (const listener of statusListeners) {
    listener({ isFinished: true, hasError: false, url: RECORDING_URI, ...status });
  }
}

export const recorder = {
  uri: RECORDING_URI,
  prepareToRecordAsync: jest.fn(() => Promise.resolve()),
  record: jest.fn(),
  stop: jest.fn(async () => finishRecording()),
  getStatus: () => ({
    durationMillis: deviceState.getState().recordingDurationMs,
    metering: deviceState.getState().recordingLevelDbfs,
  }),
  addListener: (_eventName: string, listener: StatusListener) => {
    statusListeners.add(listener);
    return { remove: () => statusListeners.delete(listener) };
  },
};

export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};
export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const useAudioRecorder = jest.fn(() => recorder);
export const setAudioModeAsync = jest.fn(() => Promise.resolve());

export const getRecordingPermissionsAsync = jest.fn(() => {
  const status = deviceState.getState().microphonePermission;
  return Promise.resolve({ status, granted: status === 'granted' });
});

export const requestRecordingPermissionsAsync = jest.fn(() => {
  const { microphonePermission, microphonePromptAnswer } = deviceState.getState();
  if (microphonePermission === 'undetermined') {
    deviceState.setState({ microphonePermission: microphonePromptAnswer });
  }
  return getRecordingPermissionsAsync();
});
