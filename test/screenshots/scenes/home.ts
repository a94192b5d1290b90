import type { Sequence } from '../scene';
import { corruptPlan, renewSubscription } from '../seeds';

const STORE_STATE_SEQUENCES = [
  { name: 'paywall-unavailable', command: 'Has no plans', expectedText: 'aren’t available' },
  { name: 'paywall-loading', command: 'Never answers', expectedText: 'Loading plans' },
  { name: 'paywall-store-error', command: 'Is down', expectedText: 'couldn’t load the plans' },
].map(({ name, command, expectedText }): Sequence => ({
  login: 'free',
  setUp: (app) => app.pressControls('Dev menu', command),
  scenes: [[name, expectedText, (app) => app.pressControls('See subscriptions')]],
}));

export const HOME_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    scenes: [
      ['home', 'Start Day 4'],
      ['plan', 'Maya’s ten days', (app) => app.pressControls(/^Plan$/)],
      ['plan-offline', 'your saved plan', (app) => app.network.setOffline()],
      ['home-offline', 'You’re offline', (app) => app.pressControls(/^Back$/)],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.pressControls('Dev menu', /^Fails/),
    scenes: [
      ['home-free', 'See subscriptions'],
      ['plan-free', 'Opens with a subscription', (app) => app.pressControls(/^Plan$/)],
      ['paywall', 'Subscribe for', (app) => app.pressControls('Day 2,')],
      ['paywall-error', 'didn’t go through', (app) => app.pressControls('Subscribe for')],
      ['paywall-offline', 'offline', (app) => app.network.setOffline()],
      [
        'paywall-subscribed',
        'Active until',
        (app) => app.network.setOffline(false),
        (app) => app.pressControls(/^(Retry|Subscribe for)/),
      ],
    ],
  },
  ...STORE_STATE_SEQUENCES,
  {
    login: 'free',
    setUp: (app) => app.pressControls('Dev menu', 'Stays pending'),
    scenes: [
      [
        'paywall-pending',
        'waiting for approval',
        (app) => app.pressControls('See subscriptions', 'Subscribe for'),
      ],
    ],
  },
  {
    login: 'lapsed',
    scenes: [['home-lapsed', 'See subscriptions']],
  },
  {
    login: 'lapsed',
    seed: renewSubscription,
    scenes: [['home-welcome-back', 'Welcome back']],
  },
  {
    login: 'subscriber',
    setUp: (app) => app.network.stallQuery('days'),
    scenes: [
      ['home-loading', 'Loading your plan'],
      ['plan-loading', 'Loading your plan', (app) => app.pressControls(/^Plan$/)],
    ],
  },
  {
    login: 'subscriber',
    setUp: (app) => app.network.failQuery('days'),
    scenes: [
      ['home-error', 'didn’t load'],
      ['plan-error', 'didn’t load', (app) => app.pressControls(/^Plan$/)],
    ],
  },
  {
    login: 'free',
    seed: corruptPlan,
    scenes: [['crash', 'Something went wrong', (app) => app.pressControls(/^Plan$/)]],
  },
];
