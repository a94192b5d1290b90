import type { Sequence } from '../scene';
import type { SceneApp } from '../scene-app';

const FEELINGS = 'Wired and tired. I can’t switch off at night.';
const ANSWERS = ['Sam', FEELINGS, 'Work', 'Sleep better', 'Gentle', 'Short'];

async function finishIntro(app: SceneApp): Promise<void> {
  await app.conversation.giveConsent();
  await app.conversation.answerQuestions(ANSWERS);
}

export const ONBOARDING_SEQUENCES: Sequence[] = [
  {
    scenes: [
      ['welcome', 'Ten days to feel'],
      ['sign-in', 'Send code', (app) => app.signIn.acceptDisclaimer()],
      ['sign-in-error', 'Enter an email address', (app) => app.enterText('sam@', 'Send code')],
      [
        'sign-in-code',
        'Check your inbox',
        (app) => app.signIn.requestCode(`sam.${Date.now() % 1000}@example.com`),
      ],
      ['sign-in-code-error', 'doesn’t match', (app) => app.signIn.enterCode('000000')],
      ['sign-in-offline', 'offline', (app) => app.network.setOffline()],
    ],
  },
  {
    login: 'new',
    scenes: [
      ['intro-consent', 'Before we talk'],
      ['intro-name', 'Pip: ', (app) => app.conversation.giveConsent()],
      [
        'intro-chips',
        'Step 3 of 6',
        (app) => app.conversation.sendMessage('Sam'),
        (app) => app.waitForText('Step 2 of 6'),
        (app) => app.conversation.sendMessage(FEELINGS),
        (app) => app.pressControls(/^Work$/, /^Sleep$/),
      ],
      ['intro-offline', 'You’re offline', (app) => app.network.setOffline()],
      [
        'account',
        'Delete account',
        (app) => app.network.setOffline(false),
        (app) => app.pressControls('Close'),
      ],
    ],
  },
  {
    login: 'new',
    setUp: (app) => app.network.stallCall('generatePlan'),
    scenes: [
      ['creating-plan', 'Creating your plan', finishIntro],
      ['creating-plan-offline', 'Your answers are saved', (app) => app.network.setOffline()],
    ],
  },
  {
    login: 'new',
    setUp: (app) => app.network.failCall('generatePlan'),
    scenes: [['creating-plan-error', 'didn’t come through', finishIntro]],
  },
  {
    login: 'new',
    scenes: [
      ['plan-new', 'Sam’s ten days', finishIntro],
      ['home-new', 'Start Day 1', (app) => app.pressControls(/^Back$/)],
      ['journal-empty', 'Your journal starts here', (app) => app.pressControls('Journal')],
      ['chat-empty', 'on your mind', (app) => app.pressControls(/^Back$/, /^Chat$/)],
      [
        'safety-plan-empty',
        'My warning signs',
        (app) => app.pressControls('Get help', 'My safety plan'),
      ],
    ],
  },
  {
    scenes: [
      ['terms', 'Pip is an AI', (app) => app.openRoute('/terms')],
      ['privacy', 'Privacy', (app) => app.openRoute('/privacy')],
      ['not-found', 'Nothing grows here', (app) => app.openRoute('/unknown')],
    ],
  },
  {
    login: 'new',
    setUp: (app) => app.network.stallCall('syncAccount'),
    scenes: [['account-loading', 'Opening your account']],
  },
  {
    login: 'new',
    setUp: (app) => app.network.failCall('syncAccount'),
    scenes: [
      ['account-error', 'couldn’t open your account'],
      ['account-offline', 'You’re offline', (app) => app.network.setOffline()],
    ],
  },
];
