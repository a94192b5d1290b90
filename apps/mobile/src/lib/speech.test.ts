import { act, renderHook } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { setRecordingAllowed, speakText, stopSpeaking, useIsSpeaking } from './speech';

afterEach(() => setRecordingAllowed(false));

it('lets speech play in silent mode', async () => {
  await speakText('Hello.');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});

it('splits a long reply between words', async () => {
  await speakText('word '.repeat(800));

  const utterances = jest.mocked(Speech.speak).mock.calls.map(([utterance]) => utterance);
  expect(utterances).toEqual(Array.from({ length: 4 }, () => 'word '.repeat(200)));
});

it('says nothing when it is stopped before it starts', async () => {
  await Promise.all([speakText('Hello.'), stopSpeaking()]);

  expect(Speech.speak).not.toHaveBeenCalled();
});

it('keeps speaking when an earlier utterance reports that it stopped', async () => {
  await speakText('First.');
  await speakText('Second.');
  const { result } = renderHook(useIsSpeaking);

  await act(() => jest.mocked(Speech.speak).mock.calls[0]?.[1]?.onStopped?.());

  expect(result.current).toBe(true);
});

it('neither speaks nor changes the audio mode during a recording', async () => {
  await setRecordingAllowed(true);

  await speakText('Hello.');

  expect(Speech.speak).not.toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenCalledTimes(1);
});
