import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { test } from './fixtures';

const SMALL_STEP = 'Water the basil before I open my laptop';
const CHAT_MESSAGE = 'My manager moved the deadline again and I can’t stop thinking about it';

test('takes a new user from Welcome through Day 1 to a chat reply', async ({ app, page }) => {
  await test.step('signs in with a mailed code', async () => {
    await app.signIn.acceptDisclaimer();
    await app.signIn.requestCode(`Robin.${randomUUID()}@Example.com`);
    await app.signIn.enterCode(await app.devMenu.readSignInCode());
  });

  await test.step('gets a plan from the intro', async () => {
    await app.intro.giveConsent();
    await app.intro.answerQuestions([
      'call me Robin',
      'honestly pretty wiped out and anxious 😩',
      'Deadlines at work, and I barely sleep',
      'I’d like to switch off in the evenings',
      'be gentle with me please',
      'keep it short',
    ]);
    await expect(page.getByText('Robin’s ten days')).toBeVisible();
  });

  await test.step('completes Day 1', async () => {
    await app.plan.openDay(1);
    await app.session.answerPrompts([
      'Right after lunch, when the emails pile up',
      'That I should be faster',
    ]);
    await app.session.beginExercise();
    await app.exercise.finishExercise();
    await app.session.answerReflection('My jaw is less tight');
    await app.session.writeSmallStep(SMALL_STEP);
    await app.session.completeDay(1);
    await app.session.pressButton('Back to Home');
    await expect(page.getByRole('checkbox', { name: SMALL_STEP })).toBeVisible();
  });

  await test.step('gets a reply in Chat', async () => {
    await app.home.openTab('Chat');
    await app.chat.sendMessage(CHAT_MESSAGE);
    await expect(app.chat.replies).toHaveCount(1);
  });

  await test.step('is still signed in after a reload', async () => {
    await page.reload();
    await expect(app.chat.getUserMessage(CHAT_MESSAGE)).toBeVisible();
    await app.home.openTab('Home');
    await expect(app.home.getProgress(1)).toBeVisible();
  });
});
