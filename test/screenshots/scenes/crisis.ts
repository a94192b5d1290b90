import type { Sequence } from '../scene';

export const CRISIS_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    scenes: [
      [
        'crisis',
        'Call 988',
        (app) => app.waitForText('Start Day 4'),
        (app) => app.pressControls('Get help'),
      ],
      ['safety-plan', 'Three bad nights', (app) => app.pressControls('My safety plan')],
      ['safety-plan-note', 'Cancel', (app) => app.pressControls('Add a sign')],
      [
        'safety-plan-contact',
        'Phone number',
        (app) => app.closeDialog('Cancel'),
        (app) => app.pressControls('Add someone to call', /^Save$/),
      ],
    ],
  },
  {
    login: 'free',
    scenes: [
      [
        'crisis-from-chat',
        'Back to the conversation',
        (app) => app.home.openTab('Chat'),
        (app) => app.conversation.sendMessage('I want to end my life'),
      ],
      [
        'chat-crisis',
        'Talk to a person now',
        (app) => app.pressControls('Back to the conversation'),
      ],
    ],
  },
  {
    scenes: [
      [
        'crisis-countries',
        'Where are you now?',
        (app) => app.pressControls('Get help', 'change country'),
      ],
      ['crisis-no-country', 'No country matches', (app) => app.enterText('Atlantis')],
      [
        'crisis-several-lines',
        'United Kingdom, change country',
        (app) => app.enterText('United'),
        (app) => app.closeDialog('United Kingdom'),
      ],
      [
        'crisis-no-lines',
        'Find a helpline',
        (app) => app.pressControls('change country'),
        (app) => app.enterText('Tuvalu'),
        (app) => app.closeDialog('Tuvalu'),
      ],
    ],
  },
];
