import { LONGEST_MESSAGE } from '../long-texts';
import type { Sequence } from '../scene';
import { seedLongestTexts } from '../seeds';

export const LONGEST_TEXT_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    seed: seedLongestTexts,
    scenes: [
      ['home-longest', 'Walk to the river'],
      ['plan-longest', 'ten days', (app) => app.pressControls(/^Plan$/)],
      ['chat-right-to-left', 'ماذا', (app) => app.pressControls(/^Back$/, /^Chat$/)],
      ['chat-too-long', 'too long', (app) => app.enterText(`${LONGEST_MESSAGE}!`)],
      [
        'chat-longest',
        'Retry',
        (app) => app.network.failCall('chatReply'),
        (app) => app.conversation.sendMessage(LONGEST_MESSAGE),
      ],
      ['settings-longest', 'Reply length', (app) => app.home.openTab('Settings')],
      ['memories-longest', 'Delete: 🌱', (app) => app.pressControls('What Pip remembers')],
    ],
  },
  {
    login: 'subscriber',
    seed: seedLongestTexts,
    scenes: [
      ['journal-longest', 'How you felt', (app) => app.pressControls('Journal')],
      ['journal-entry-longest', 'Delete', (app) => app.openRoute('/journal/entry/longest')],
      ['safety-plan-longest', 'My warning signs', (app) => app.openRoute('/safety-plan')],
      ['session-longest', 'Your small step', (app) => app.openRoute('/session/3')],
      ['day-complete-longest', 'Walk to the river', (app) => app.openRoute('/day-complete/3')],
      [
        'chat-empty-longest',
        'on your mind',
        (app) => app.pressControls('Back to Home', 'Settings', 'Clear chat'),
        (app) => app.closeDialog('Delete messages'),
        (app) => app.waitForText('Your chat is cleared'),
        (app) => app.home.openTab('Chat'),
        (app) => app.getText('Your chat is cleared').waitFor({ state: 'hidden' }),
      ],
    ],
  },
];
