import { FREE_CONVERSATION_ID } from '@tendril/domain/ids';
import { getMessagesPath } from '@tendril/domain/paths';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { collection, getDocsFromServer } from 'firebase/firestore';

import { DEFAULT_REPLY, DEFAULT_TRANSCRIPT } from '../fakes/fake-ai-client';
import {
  createDeferred,
  createTestMember,
  pressButton,
  renderApp,
  returnFromBackground,
  setDeviceState,
  type UserOptions,
} from '../support/acceptance';
import {
  finishRecording,
  recorder,
  RECORDING_URI,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from '../support/device/audio-mock';
import { findReply, openChat, sendMessage } from './conversation-actions';

async function startRecording(options?: UserOptions) {
  const user = await createTestMember(options);
  const app = await renderApp({ user, initialUrl: '/chat' });
  await pressButton('Record a voice message');
  await screen.findByRole('button', { name: 'Finish recording' });
  return { user, ...app };
}

it('prepares the audio session and records for at most 60 seconds', async () => {
  await startRecording();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: true,
    playsInSilentMode: true,
  });
  expect(recorder.record.mock.calls).toEqual([[{ forDuration: 60 }]]);
});

it('does not request a permission that is already granted', async () => {
  await startRecording();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

it('puts the transcript in the composer when voice is off', async () => {
  await startRecording({ voiceEnabled: false });

  await pressButton('Finish recording');

  expect(await screen.findByDisplayValue(DEFAULT_TRANSCRIPT)).toBeOnTheScreen();
});

it('transcribes once when the device reports the time limit twice', async () => {
  const { user } = await startRecording();
  await screen.findByText('0:03');

  act(() => {
    finishRecording();
    finishRecording();
  });

  await screen.findByDisplayValue(DEFAULT_TRANSCRIPT);
  expect(user.aiClient.transcriptionRequests).toHaveLength(1);
});

it('keeps what was said when the app goes to the background', async () => {
  await startRecording();

  setDeviceState({ appState: 'background' });

  expect(await screen.findByDisplayValue(DEFAULT_TRANSCRIPT)).toBeOnTheScreen();
});

it('uploads no silent recording', async () => {
  setDeviceState({ recordingLevelDbfs: -80 });
  const { user } = await startRecording();

  await pressButton('Finish recording');

  await screen.findByText(/didn’t hear anything/);
  expect(user.aiClient.transcriptionRequests).toEqual([]);
});

it('deletes a discarded recording unread', async () => {
  const { services } = await startRecording();

  await pressButton('Discard recording');

  expect(services.fileAccess.deleteRecording).toHaveBeenCalledWith(RECORDING_URI);
  expect(services.fileAccess.readRecording).not.toHaveBeenCalled();
});

it('retries a failed upload without a new recording', async () => {
  const { user } = await startRecording();
  user.aiClient.queueFailures('transcription', 'unavailable');
  await pressButton('Finish recording');

  await pressButton('Retry recording');

  expect(await screen.findByDisplayValue(DEFAULT_TRANSCRIPT)).toBeOnTheScreen();
});

it('hides the microphone once the prompt is refused', async () => {
  setDeviceState({ microphonePermission: 'undetermined', microphonePromptAnswer: 'denied' });
  await renderApp({ user: await createTestMember(), initialUrl: '/chat' });

  await pressButton('Record a voice message');

  await screen.findByText(/microphone is off/);
  expect(screen.queryByRole('button', { name: 'Record a voice message' })).toBeNull();
});

it('hides the microphone and takes typed text when the permission is denied', async () => {
  setDeviceState({ microphonePermission: 'denied' });
  await openChat(await createTestMember());

  await sendMessage('Long day');

  expect(await findReply()).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Record a voice message' })).toBeNull();
});

it('does not speak a reply that was pending when the app went to the background', async () => {
  const { user, firebase } = await startRecording({ voiceEnabled: true });
  const messagesPath = getMessagesPath(user.uid, FREE_CONVERSATION_ID);
  const reply = createDeferred<string>();
  user.aiClient.setAnswer('reply', reply.promise);
  await pressButton('Finish recording');
  await waitFor(() => expect(user.aiClient.getRequests('reply')).toHaveLength(1));

  returnFromBackground();
  // The listeners attach again on foreground, and the emulator can miss a write during that.
  await waitFor(() => getDocsFromServer(collection(firebase.firestore, messagesPath)));
  reply.resolve(DEFAULT_REPLY);

  await screen.findByRole('button', { name: 'Help me untangle this' });
  expect(Speech.speak).not.toHaveBeenCalled();
});

it.each([
  ['Stop', () => pressButton('Stop speaking')],
  ['a change of tab', () => fireEvent.press(screen.getByRole('tab', { name: 'Home' }))],
])('speaks the reply to a recording until %s', async (_action, interruptSpeech) => {
  await startRecording({ voiceEnabled: true });
  await pressButton('Finish recording');
  await waitFor(() => expect(Speech.speak).toHaveBeenCalledWith(DEFAULT_REPLY, expect.anything()));
  jest.mocked(Speech.stop).mockClear();

  await interruptSpeech();

  await waitFor(() => expect(Speech.stop).toHaveBeenCalled());
});
