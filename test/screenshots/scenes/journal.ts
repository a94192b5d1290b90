import type { Sequence } from '../scene';

export const JOURNAL_SEQUENCES: Sequence[] = [
  {
    login: 'lapsed',
    scenes: [
      ['journal', 'How you felt', (app) => app.pressControls('Journal')],
      ['journal-day', 'Day 5', (app) => app.pressControls('Day 5 ·')],
      [
        'journal-search',
        'Miso',
        (app) => app.pressControls(/^Back$/, 'Search'),
        (app) => app.enterText('woke'),
      ],
      ['journal-search-empty', 'Nothing with those words', (app) => app.enterText('volcano')],
      ['journal-entry', 'Delete', (app) => app.enterText('woke', 'Miso')],
      ['journal-delete', 'Delete this page?', (app) => app.pressControls('Delete')],
      [
        'journal-edit',
        'Your note',
        (app) => app.closeDialog('Keep it'),
        (app) => app.pressControls(/^Edit$/),
      ],
      ['journal-new', 'A new note', (app) => app.openRoute('/journal/new')],
      [
        'journal-discard',
        'Discard this note?',
        (app) => app.enterText('Slept until six.', 'Discard'),
      ],
      [
        'journal-not-found',
        'This page isn’t here',
        (app) => app.openRoute('/journal/entry/unknown'),
      ],
      ['recap-early', 'Still growing', (app) => app.openRoute('/recap')],
    ],
  },
  {
    login: 'finished',
    scenes: [
      ['home-finished', 'See your recap'],
      ['recap', 'Look what you grew', (app) => app.pressControls('See your recap')],
      ['check-in', 'Pip: ', (app) => app.pressControls('Plan my next ten days')],
    ],
  },
  {
    login: 'finished',
    scenes: [
      ['journal-finished', 'Look back on all ten days', (app) => app.pressControls('Journal')],
      ['journal-offline', 'You can still write', (app) => app.network.setOffline()],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.stallQuery('journalEntries'),
    scenes: [
      ['journal-loading', 'Loading your journal', (app) => app.pressControls('Journal')],
      ['recap-loading', 'Loading your journal', (app) => app.openRoute('/recap')],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.failQuery('journalEntries'),
    scenes: [['journal-error', 'Retry', (app) => app.pressControls('Journal')]],
  },
];
