import { LONGEST_MESSAGE } from '../long-texts';
import type { Sequence } from '../scene';

export const EXERCISE_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    scenes: [
      ['exercises', 'What would help?', (app) => app.pressControls('Exercises')],
      ['exercise-breathing', 'Breathe out', (app) => app.pressControls(/^The long exhale/)],
      ['exercise-paused', 'Paused', (app) => app.pressControls('Close', /^Box breathing/, 'Pause')],
      [
        'exercise-grounding',
        'Five things',
        (app) => app.pressControls('Close', /^Five senses/, 'Found 1', 'Found 2'),
      ],
      [
        'exercise-last-step',
        'One thing you can taste',
        (app) => app.pressControls('Next', 'Next', 'Next', 'Next'),
      ],
      ['exercise-done', 'Nicely done', (app) => app.pressControls('Finish')],
      ['exercises-filtered', 'To get to sleep', (app) => app.pressControls(/^Done$/, /^Sleep$/)],
    ],
  },
  {
    login: 'subscriber',
    scenes: [
      [
        'exercise-journaling',
        'Save to journal',
        (app) => app.pressControls('Exercises', /^Three good things/),
      ],
      ['exercise-too-long', 'of 2,000', (app) => app.enterText(LONGEST_MESSAGE)],
      [
        'exercise-reframe',
        'Step 2 of',
        (app) => app.enterText('', 'Close', /^A second look/),
        (app) => app.enterText('I’m going to freeze in the review', 'Next'),
      ],
      [
        'exercise-saved',
        'Saved to your journal',
        (app) => app.pressControls('Skip', 'Skip'),
        (app) => app.enterText('I might pause, and then I can carry on', 'Save to journal'),
      ],
      [
        'exercise-crisis',
        'set the exercise aside',
        (app) => app.pressControls(/^Done$/, /^A second look/),
        (app) => app.enterText('I want to end my life', 'Next', 'Back to Tendril'),
      ],
      [
        'exercise-not-found',
        'couldn’t find that exercise',
        (app) => app.openRoute('/exercise/unknown'),
      ],
    ],
  },
  {
    scenes: [
      ['exercise-signed-out', 'Sign in to write', (app) => app.openRoute('/exercise/values')],
    ],
  },
];
