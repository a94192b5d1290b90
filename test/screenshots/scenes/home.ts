import { addFailedPlan, addGeneratingPlan, seedLongestPlanTexts } from '../plan-seeds';
import type { Sequence } from '../scene';
import { corruptPlan, renewSubscription } from '../seeds';

const STORE_STATE_SEQUENCES = [
  { name: 'paywall-unavailable', command: 'Has no plans', expectedText: 'aren’t available' },
  { name: 'paywall-loading', command: 'Never answers', expectedText: 'Loading prices' },
  { name: 'paywall-store-error', command: 'Is down', expectedText: 'couldn’t load the prices' },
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
    scenes: [
      ['home-welcome-back', 'Welcome back'],
      ['home-step-done', 'Your small step, done', (app) => app.pressControls('Your small step')],
      ['day-complete-early', 'Not planted yet', (app) => app.openRoute('/day-complete/9')],
    ],
  },
  {
    login: 'subscriber',
    seed: seedLongestPlanTexts,
    scenes: [
      ['home-longest-plan', 'Start Day 4'],
      ['plan-longest-plan', 'Your ten days', (app) => app.pressControls(/^Plan$/)],
    ],
  },
  {
    login: 'finished',
    scenes: [
      ['plan-finished', 'Sam’s ten days', (app) => app.pressControls(/^Plan$/)],
      ['day-complete-last', 'All ten are in', (app) => app.openRoute('/day-complete/10')],
      ['creating-plan-early', 'Start the check-in', (app) => app.openRoute('/creating-plan')],
    ],
  },
  {
    login: 'finished',
    seed: addGeneratingPlan,
    scenes: [['home-plan-generating', 'Check on it']],
  },
  {
    login: 'finished',
    seed: addFailedPlan,
    scenes: [
      ['home-plan-failed', 'Finish my plan'],
      ['plan-empty', 'isn’t ready yet', (app) => app.pressControls(/^Plan$/)],
    ],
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
