import { LONGEST_STEP } from '../long-texts';
import type { Sequence } from '../scene';

const ANSWERS = [
  'That I’m falling behind everyone else',
  'That I’ll freeze in Thursday’s review',
  'Probably that I’m doing my best',
];

export const SESSION_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    scenes: [
      ['session', 'Skip', (app) => app.home.startDay(4)],
      ['session-rated', 'Skip', (app) => app.pressControls(/^Low$/)],
      ['session-exercise', 'Not today', (app) => app.session.answerPrompts(ANSWERS)],
      [
        'session-small-step',
        'Suggested small steps',
        (app) => app.pressControls('Not today', 'Skip'),
      ],
      ['session-step-missing', 'Pick a step', (app) => app.pressControls('Complete Day 4')],
      ['session-mood', 'Complete Day 4', (app) => app.session.selectSuggestedStep()],
      ['day-complete', 'You showed up today', (app) => app.session.completeDay(4)],
      ['home-done', 'Day 4 is done', (app) => app.pressControls('Back to Home')],
      ['session-completed', 'Day 3, planted', (app) => app.pressControls(/^Plan$/, 'Day 3,')],
      ['session-locked', 'isn’t ready yet', (app) => app.openRoute('/session/5')],
    ],
  },
  {
    login: 'subscriber',
    scenes: [
      [
        'session-step-too-long',
        'Shorten your step',
        (app) => app.home.startDay(4),
        (app) => app.session.skipToSmallStep(),
        (app) => app.session.writeSmallStep(`${LONGEST_STEP}!`),
        (app) => app.pressControls('Complete Day 4'),
      ],
      [
        'session-step-offline',
        'You’re offline',
        (app) => app.session.writeSmallStep('Water the fern'),
        (app) => app.network.setOffline(),
      ],
    ],
  },
  {
    login: 'subscriber',
    setUp: (app) => app.network.stallCall('startConversation'),
    scenes: [['session-loading', 'Loading the conversation', (app) => app.home.startDay(4)]],
  },
  {
    login: 'subscriber',
    setUp: (app) => app.network.failCall('startConversation'),
    scenes: [
      ['session-error', 'Retry', (app) => app.home.startDay(4)],
      ['session-offline', 'Pip needs a connection', (app) => app.network.setOffline()],
    ],
  },
  {
    login: 'free',
    scenes: [
      [
        'session-free',
        'Day 2 opens with a subscription',
        (app) => app.openRoute('/session/2'),
        (app) => app.waitForText('Subscribe for'),
        (app) => app.pressControls('Close'),
      ],
    ],
  },
];
