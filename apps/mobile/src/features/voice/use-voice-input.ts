import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';

import { showToast } from '@/components/toast';
import { useIsAppLocked } from '@/features/app-lock/app-lock-store';
import { useCallable } from '@/lib/callable';
import { getFailureMessage } from '@/lib/failure-messages';
import { useServices } from '@/lib/services';
import { setRecordingAllowed } from '@/lib/speech';
import { useAppStateChange } from '@/lib/use-app-state-change';

import { isSilentRecording, type RecordingProgress } from './recording-levels';
import { requestMicrophonePermission, useIsMicrophoneAvailable } from './use-microphone-permission';
import { useRecorder } from './use-recorder';

const SILENCE_MESSAGE = 'Pip didn’t hear anything. Try again, or type instead.';
const RECORDER_FAILURE_MESSAGE = 'The microphone didn’t work just now. You can type instead.';
const DENIAL_MESSAGE = 'The microphone is off for Tendril. You can type instead.';

export interface VoiceInput {
  /** False when the microphone permission is denied. */
  isAvailable: boolean;
  /** `failed` keeps the recording for `retryTranscription`. */
  status: 'idle' | 'recording' | 'transcribing' | 'failed';
  progressStore: StoreApi<RecordingProgress>;
  startRecording: () => void;
  stopRecording: () => void;
  discardRecording: () => void;
  retryTranscription: () => void;
}

/** One press of the microphone. A late result for an attempt that has ended is ignored. */
interface Attempt {
  uri: string | null;
  isDiscarded: boolean;
}

/** Records up to 60 seconds and passes the transcript to `onTranscript`. No audio is kept. */
export function useVoiceInput(onTranscript: (text: string) => void): VoiceInput {
  const { fileAccess, crashReporter } = useServices();
  const transcribe = useCallable('transcribe');
  const isAvailable = useIsMicrophoneAvailable();
  const isFocused = useIsFocused();
  const isLocked = useIsAppLocked();
  const [status, setStatus] = useState<VoiceInput['status']>('idle');
  const [transcript, setTranscript] = useState<{ text: string } | null>(null);
  const currentAttempt = useRef<Attempt | null>(null);

  function endAttempt(message?: string): void {
    if (currentAttempt.current?.uri) fileAccess.deleteRecording(currentAttempt.current.uri);
    currentAttempt.current = null;
    setStatus('idle');
    if (message) showToast(message);
  }

  function uploadRecording(): void {
    const attempt = currentAttempt.current;
    if (!attempt?.uri) return;
    setStatus('transcribing');
    fileAccess
      .readRecording(attempt.uri)
      .then(transcribe)
      .then(
        ({ text }) => {
          if (currentAttempt.current !== attempt) return;
          if (text) setTranscript({ text });
          endAttempt(text ? undefined : SILENCE_MESSAGE);
        },
        (error: unknown) => {
          if (currentAttempt.current !== attempt) return;
          setStatus('failed');
          showToast(getFailureMessage(error));
        },
      );
  }

  const { progressStore, startRecorder, stopRecorder } = useRecorder((uri, progress) => {
    const attempt = currentAttempt.current;
    if (!attempt) return;
    attempt.uri = uri ?? attempt.uri;
    if (attempt.isDiscarded) endAttempt();
    else if (uri === null) endAttempt(RECORDER_FAILURE_MESSAGE);
    else if (isSilentRecording(progress)) endAttempt(SILENCE_MESSAGE);
    else uploadRecording();
  });

  async function startAttempt(attempt: Attempt): Promise<void> {
    if (!(await requestMicrophonePermission())) {
      endAttempt(DENIAL_MESSAGE);
      return;
    }
    attempt.uri = await startRecorder();
    setStatus('recording');
  }

  function startRecording(): void {
    if (currentAttempt.current) return;
    currentAttempt.current = { uri: null, isDiscarded: false };
    startAttempt(currentAttempt.current).catch((error: unknown) => {
      crashReporter.reportError('startRecording', error);
      void setRecordingAllowed(false);
      endAttempt(RECORDER_FAILURE_MESSAGE);
    });
  }

  function discardRecording(): void {
    if (status === 'recording' && currentAttempt.current) {
      currentAttempt.current.isDiscarded = true;
      stopRecorder();
    } else {
      endAttempt();
    }
  }

  // Through state, so that the transcript reaches the callback of the latest render.
  const deliverTranscript = useEffectEvent(onTranscript);
  useEffect(() => {
    if (transcript) deliverTranscript(transcript.text);
  }, [transcript]);

  // The microphone never stays on behind another screen, the app lock or another app.
  useAppStateChange('background', stopRecorder);
  const stopHiddenRecorder = useEffectEvent(stopRecorder);
  useEffect(() => {
    if (!isFocused || isLocked) stopHiddenRecorder();
  }, [isFocused, isLocked, status]);

  const endAttemptAtUnmount = useEffectEvent(endAttempt);
  useEffect(
    () => () => {
      endAttemptAtUnmount();
    },
    [],
  );

  return {
    isAvailable,
    status,
    progressStore,
    startRecording,
    stopRecording: stopRecorder,
    discardRecording,
    retryTranscription: uploadRecording,
  };
}
