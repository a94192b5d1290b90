import type { Sequence } from '../scene';
import { exhaustMessageQuota } from '../seeds';

export const CHAT_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    scenes: [
      ['chat-history', 'Just saying it helped', (app) => app.home.openTab('Chat')],
      [
        'chat',
        '· 4 min',
        (app) => app.conversation.sendMessage('I can’t sleep. My mind keeps going over tomorrow'),
      ],
      ['chat-recording', '0:02', (app) => app.pressControls('Record a voice message')],
      [
        'chat-recording-error',
        'Not sent yet',
        (app) => app.network.failCall('transcribe'),
        (app) => app.pressControls('Finish recording'),
      ],
      [
        'chat-transcribing',
        'Listening back',
        (app) => app.network.stallCall('transcribe'),
        (app) => app.pressControls('Retry recording'),
      ],
      [
        'chat-reply-menu',
        'Read aloud',
        (app) => app.pressControls('Discard recording'),
        (app) => app.openReplyMenu(),
      ],
      ['chat-report', 'What was wrong?', (app) => app.pressControls(/Report$/)],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.failCall('chatReply'),
    scenes: [
      ['chat-free', '5 free messages', (app) => app.home.openTab('Chat')],
      [
        'chat-send-error',
        'Retry',
        (app) => app.conversation.sendMessage('Maybe not checking email after nine'),
      ],
      ['chat-offline', 'Your words are saved', (app) => app.network.setOffline()],
    ],
  },
  {
    login: 'subscriber',
    setUp: (app) => app.network.stallCall('chatReply'),
    scenes: [['chat-thinking', 'Pip is thinking', (app) => app.pressControls('I need to vent')]],
  },
  {
    login: 'free',
    seed: exhaustMessageQuota,
    scenes: [
      ['chat-limit', 'No free messages', (app) => app.home.openTab('Chat')],
      [
        'storage-full',
        'out of space',
        (app) => app.failStorageWrites(),
        (app) => app.enterText('One more thing'),
      ],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.stallQuery('messages'),
    scenes: [['chat-loading', 'Loading the conversation', (app) => app.home.openTab('Chat')]],
  },
  {
    login: 'free',
    setUp: (app) => app.network.failQuery('messages'),
    scenes: [['chat-error', 'Retry', (app) => app.home.openTab('Chat')]],
  },
];
