import { seedMemories } from '../../../dev/seed/seed-conversation';
import type { Sequence } from '../scene';
import type { SceneApp } from '../scene-app';
import { deleteMemories } from '../seeds';

const SEARCHABLE_FACTS = Array.from({ length: 10 }, (_, index) => `Walked on day ${index + 1}.`);

/** A press scrolls its control into view, by an offset that differs between runs. */
async function scrollToTop(app: SceneApp): Promise<void> {
  await app
    .getText('How Pip talks to you')
    .evaluate((element) => element.scrollIntoView({ block: 'end' }));
}

export const SETTINGS_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    scenes: [
      [
        'settings',
        'Time',
        (app) => app.pressControls('Settings'),
        (app) => app.enableSwitch('Daily reminder'),
        scrollToTop,
      ],
      [
        'settings-name',
        'What should Pip call you?',
        (app) => app.pressControls(/^Name/),
        scrollToTop,
      ],
      ['settings-name-error', 'A nickname is fine', (app) => app.enterText(' ', /^Save$/)],
      [
        'settings-reply-length',
        'How much should Pip say?',
        (app) => app.closeDialog('Cancel'),
        (app) => app.pressControls('Reply length'),
        scrollToTop,
      ],
      [
        'settings-clear-chat',
        'Clear your chat?',
        (app) => app.closeDialog('Cancel'),
        (app) => app.pressControls('Clear chat'),
        scrollToTop,
      ],
      [
        'settings-sign-out',
        'Sign out?',
        (app) => app.closeDialog('Cancel'),
        (app) => app.pressControls('Sign out'),
        scrollToTop,
      ],
      [
        'settings-consent',
        'Withdraw AI consent?',
        (app) => app.closeDialog('Stay signed in'),
        (app) => app.pressControls('AI consent'),
        scrollToTop,
      ],
      [
        'chat-no-consent',
        'Pip is switched off',
        (app) => app.closeDialog('Withdraw consent'),
        (app) => app.pressControls(/^Chat$/),
      ],
      ['chat-consent', 'Turn Pip back on?', (app) => app.pressControls('Review and turn on')],
    ],
  },
  {
    login: 'subscriber',
    scenes: [
      [
        'reminder-time',
        'What time suits you?',
        (app) => app.pressControls('Settings'),
        (app) => app.enableSwitch('Daily reminder'),
        (app) => app.pressControls(/^Time/),
      ],
      ['country', 'Search countries', (app) => app.pressControls(/^Back$/, /^Country/)],
      ['export', 'What to export', (app) => app.pressControls(/^Back$/, 'Export my data')],
      [
        'export-error',
        'didn’t go through',
        (app) => app.network.failCall('exportData'),
        (app) => app.pressControls('Everything, as data', /^Export$/),
      ],
      [
        'export-loading',
        'Gathering your data',
        (app) => app.network.stallCall('exportData'),
        (app) => app.pressControls(/^Export$/),
      ],
      ['about', 'A wellness tool', (app) => app.pressControls(/^Back$/, 'About Tendril')],
      [
        'delete-account',
        'Delete your account',
        (app) => app.pressControls(/^Back$/, 'Delete account'),
      ],
      [
        'delete-account-confirm',
        'Delete everything?',
        (app) => app.pressControls('Delete account'),
      ],
      [
        'delete-account-offline',
        'Connect to delete',
        (app) => app.closeDialog('Keep my account'),
        (app) => app.network.setOffline(),
      ],
      ['export-offline', 'Connect to export', (app) => app.pressControls('Export my data first')],
    ],
  },
  {
    login: 'free',
    scenes: [
      ['settings-free', 'Reply length', (app) => app.pressControls('Settings')],
      [
        'settings-notifications-off',
        'Notifications are off',
        (app) => app.pressControls('Daily reminder'),
        scrollToTop,
      ],
      ['display', 'Easy on your eyes', (app) => app.pressControls('Display')],
      [
        'home-high-contrast',
        'See subscriptions',
        (app) => app.pressControls('High contrast', /^Back$/, /^Home$/),
      ],
      [
        'app-lock',
        'Tendril is locked',
        (app) => app.pressControls('Settings', 'Display', 'Reset to defaults', /^Back$/),
        (app) => app.enableSwitch('App lock'),
        (app) => app.openRoute('/'),
      ],
    ],
  },
  {
    login: 'finished',
    scenes: [
      ['memories', 'Used to swim', (app) => app.pressControls('Settings', 'What Pip remembers')],
      ['memories-delete', 'Forget this note?', (app) => app.pressControls('Delete: Used to swim')],
      [
        'memories-offline',
        'offline',
        (app) => app.closeDialog('Keep it'),
        (app) => app.network.setOffline(),
      ],
      ['settings-offline', 'offline', (app) => app.pressControls(/^Back$/), scrollToTop],
    ],
  },
  {
    login: 'lapsed',
    seed: (scope) => seedMemories(scope, SEARCHABLE_FACTS),
    scenes: [
      ['settings-lapsed', 'Ended', (app) => app.pressControls('Settings')],
      ['memories-search', 'Search notes', (app) => app.pressControls('What Pip remembers')],
      ['memories-no-match', 'No notes match', (app) => app.enterText('piano')],
      [
        'settings-sign-out-drafts',
        'You have unsent words',
        (app) => app.pressControls(/^Back$/, /^Chat$/),
        (app) => app.enterText('Half a thought', 'Settings', 'Sign out'),
        scrollToTop,
      ],
    ],
  },
  {
    login: 'free',
    seed: deleteMemories,
    scenes: [
      [
        'memories-empty',
        'No notes yet',
        (app) => app.pressControls('Settings', 'What Pip remembers'),
      ],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.stallQuery('memories'),
    scenes: [
      [
        'memories-loading',
        'Loading Pip’s notes',
        (app) => app.pressControls('Settings', 'What Pip remembers'),
      ],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.failQuery('memories'),
    scenes: [
      ['memories-error', 'Retry', (app) => app.pressControls('Settings', 'What Pip remembers')],
    ],
  },
];
