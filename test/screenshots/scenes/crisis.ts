import { expect } from '@playwright/test';

import type { Sequence } from '../scene';
import type { SceneApp } from '../scene-app';
import { applyVariant, VARIANTS } from '../variants';

async function expectCallInViewport(app: SceneApp): Promise<void> {
  const page = app.getControl('button', 'Close').page();
  const firstCallButton = page.getByRole('button', { name: /^Call / }).first();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await expect(firstCallButton, variant.name).toBeInViewport({ ratio: 1 });
  }
}

function chooseCountry(name: string): (app: SceneApp) => Promise<void> {
  return async (app) => {
    await app.pressControls('change country');
    await app.enterText(name);
    await app.closeDialog(name);
  };
}

export const CRISIS_SEQUENCES: Sequence[] = [
  {
    login: 'subscriber',
    scenes: [
      [
        'crisis',
        'Call 988',
        (app) => app.waitForText('Start Day 4'),
        (app) => app.pressControls('Get help'),
        expectCallInViewport,
      ],
      ['safety-plan', 'Three bad nights', (app) => app.pressControls('My safety plan')],
      ['safety-plan-note', 'Cancel', (app) => app.pressControls('Add a sign')],
      [
        'safety-plan-contact',
        'Phone number',
        (app) => app.closeDialog('Cancel'),
        (app) => app.pressControls('Add someone to call', /^Save$/),
      ],
      [
        'safety-plan-remove',
        'Yes, remove',
        (app) => app.closeDialog('Cancel'),
        (app) => app.pressControls('Three bad nights', 'Remove'),
      ],
    ],
  },
  {
    login: 'subscriber',
    scenes: [
      [
        'safety-plan-offline',
        'Changes stay on this phone',
        (app) => app.waitForText('Start Day 4'),
        (app) => app.pressControls('Get help', 'My safety plan'),
        (app) => app.waitForText('Three bad nights'),
        (app) => app.network.setOffline(),
      ],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.failQuery('safetyPlanItems'),
    scenes: [
      ['safety-plan-error', 'couldn’t open your plan', (app) => app.openRoute('/safety-plan')],
    ],
  },
  {
    login: 'free',
    setUp: (app) => app.network.stallQuery('safetyPlanItems'),
    scenes: [
      ['safety-plan-loading', 'Loading your safety plan', (app) => app.openRoute('/safety-plan')],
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
      ['crisis-longest', 'Call 1018', chooseCountry('Greece'), expectCallInViewport],
      ['crisis-no-lines', 'Find a helpline', chooseCountry('Tuvalu'), expectCallInViewport],
      ['crisis-no-number', 'Call your local emergency number', chooseCountry('Chad')],
    ],
  },
  {
    scenes: [
      [
        'crisis-overdose',
        'taken something',
        (app) => app.openRoute('/crisis?category=overdose'),
        expectCallInViewport,
      ],
      [
        'crisis-abuse',
        'phone’s history',
        (app) => app.openRoute('/crisis?category=abuse'),
        expectCallInViewport,
      ],
    ],
  },
];
