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
        'exercise-done',
        'Nicely done',
        (app) => app.pressControls('Next', 'Next', 'Next', 'Next', 'Finish'),
      ],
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
      [
        'exercise-reframe',
        'Step 2 of',
        (app) => app.pressControls('Close', /^A second look/),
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
];
