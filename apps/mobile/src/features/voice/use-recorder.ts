import { MAX_RECORDING_SECONDS } from '@tendril/domain/limits';
import { RecordingPresets, useAudioRecorder, type RecordingStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { setRecordingAllowed, stopSpeaking } from '@/lib/speech';

import type { RecordingProgress } from './recording-levels';

// LOW_QUALITY is AMR on Android, which transcription servers refuse. Speech needs only mono AAC.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const METERING_INTERVAL_MS = 100;
const NO_PROGRESS: RecordingProgress = { durationMs: 0, levels: [] };

interface Recorder {
  /** A store, so that only the level meter renders ten times a second. */
  progressStore: StoreApi<RecordingProgress>;
  /** Returns the URI of the file that is being written. */
  startRecorder: () => Promise<string | null>;
  stopRecorder: () => void;
}

/** Calls `onFinish` once for each recording, however it ends. `uri` is null after a failure. */
export function useRecorder(
  onFinish: (uri: string | null, progress: RecordingProgress) => void,
): Recorder {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [progressStore] = useState(() => createStore(() => NO_PROGRESS));
  // Android repeats the finish event, and a second `stop` behaves differently on each platform.
  const phase = useRef<'idle' | 'recording' | 'stopping'>('idle');
  const meteringTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  function finishRecording(uri: string | null): void {
    if (phase.current === 'idle') return;
    phase.current = 'idle';
    clearInterval(meteringTimer.current);
    void setRecordingAllowed(false);
    onFinish(uri, progressStore.getState());
  }

  const handleStatus = useEffectEvent(({ isFinished, hasError, url }: RecordingStatus) => {
    if (hasError) finishRecording(null);
    else if (isFinished) finishRecording(url);
  });

  useEffect(() => {
    const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
      handleStatus(status);
    });
    return () => {
      subscription.remove();
      clearInterval(meteringTimer.current);
      if (phase.current !== 'idle') void setRecordingAllowed(false);
    };
  }, [recorder]);

  function sampleProgress(): void {
    const { durationMillis, metering } = recorder.getStatus();
    progressStore.setState(({ durationMs, levels }) => ({
      // The recorder resets its duration when it stops.
      durationMs: Math.max(durationMs, durationMillis),
      levels: metering === undefined ? levels : [...levels, metering],
    }));
  }

  async function startRecorder(): Promise<string | null> {
    await stopSpeaking();
    await setRecordingAllowed(true);
    await recorder.prepareToRecordAsync();
    progressStore.setState(NO_PROGRESS);
    recorder.record({ forDuration: MAX_RECORDING_SECONDS });
    phase.current = 'recording';
    meteringTimer.current = setInterval(sampleProgress, METERING_INTERVAL_MS);
    return recorder.uri;
  }

  function stopRecorder(): void {
    if (phase.current !== 'recording') return;
    phase.current = 'stopping';
    sampleProgress();
    recorder.stop().catch(() => {
      finishRecording(null);
    });
  }

  return { progressStore, startRecorder, stopRecorder };
}
