import { expect } from '@playwright/test';

import { test } from './fixtures';

test('completes all ten days', async ({ app }) => {
  test.slow();
  async function completeSession(dayNumber: number) {
    await app.session.skipToSmallStep();
    await app.session.selectSuggestedStep();
    await app.session.completeDay(dayNumber);
  }

  await app.devMenu.signInAs('New user');
  await app.intro.giveConsent();
  await app.intro.answerQuestions(['Kai', 'Lonely', 'Money', 'Worry less', 'Direct', 'Short']);
  await app.plan.openDay(1);
  await completeSession(1);

  await test.step('Day 2 opens after the Paywall', async () => {
    await app.session.pressButton('Back to Home');
    await app.devMenu.advanceDay();
    await app.home.pressButton('See subscriptions');
    await app.paywall.buySubscription();
    await app.home.startDay(2);
    await completeSession(2);
  });

  for (let dayNumber = 3; dayNumber <= 10; dayNumber++) {
    await test.step(`Day ${dayNumber} opens after midnight`, async () => {
      await app.session.pressButton('Back to Home');
      await expect(app.home.getProgress(dayNumber - 1)).toBeVisible();
      await expect(app.home.getControl('button', `Start Day ${dayNumber}`)).toBeHidden();
      await app.devMenu.advanceDay();
      await app.home.startDay(dayNumber);
      await completeSession(dayNumber);
    });
  }

  await app.session.pressButton('See your recap');
  await expect(app.home.getControl('heading', 'Look what you grew')).toBeVisible();
});

test('starts a second plan after the recap', async ({ app, page }) => {
  await app.devMenu.signInAs('Finished all ten days');
  await app.home.pressButton('See your recap');

  await app.home.pressButton('Plan my next ten days');
  await app.intro.answerQuestions([
    'Steadier, but still tired',
    'Family, mostly',
    'Set boundaries',
  ]);

  await expect(app.plan.getAvailableDay(1)).toBeVisible();
  await page.goto('/');
  await expect(app.home.getProgress(0)).toBeVisible();
});
