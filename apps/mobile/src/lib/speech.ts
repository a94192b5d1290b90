import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { create } from 'zustand';

// Android rejects an utterance of about 4,000 characters without calling `onError`.
const UTTERANCE_PATTERN = /[^]{1,1000}(?:\s|$)|[^]{1,1000}/gu;

/** Identifies the current `speakText` call, so a callback of an earlier one changes nothing. */
const useSpeech = create<{ speechId: symbol | null }>(() => ({ speechId: null }));

const useAudioMode = create(() => ({ allowsRecording: false }));

/** iOS resets omitted fields, and mutes speech in silent mode without `playsInSilentMode`. */
export function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  useAudioMode.setState({ allowsRecording });
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

export async function stopSpeaking(): Promise<void> {
  useSpeech.setState({ speechId: null });
  await Speech.stop();
}

/** Reads `text` aloud in place of whatever is being spoken. */
export async function speakText(text: string): Promise<void> {
  const utterances = text.match(UTTERANCE_PATTERN);
  // Speech would be recorded, and on iOS its audio mode would end the recording.
  if (!utterances || useAudioMode.getState().allowsRecording) return;
  const speechId = Symbol();
  const isCurrent = (): boolean => useSpeech.getState().speechId === speechId;
  const endSpeech = (): void => {
    if (isCurrent()) useSpeech.setState({ speechId: null });
  };

  useSpeech.setState({ speechId });
  await Speech.stop();
  await setRecordingAllowed(false);
  if (!isCurrent()) return;
  utterances.forEach((utterance, index) => {
    const onDone = index === utterances.length - 1 ? endSpeech : undefined;
    Speech.speak(utterance, { onDone, onStopped: endSpeech, onError: endSpeech });
  });
}

export function useIsSpeaking(): boolean {
  return useSpeech((state) => state.speechId !== null);
}
