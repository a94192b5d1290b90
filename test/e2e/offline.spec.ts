import { expect } from '@playwright/test';

import { test } from './fixtures';
import { DevMenuPage } from './pages/dev-menu-page';
import { HomePage } from './pages/home-page';

const LOGIN_LABEL = 'Free, after Day 1';
const WORRY = 'That the rent goes up in March';

test('runs an exercise offline', async ({ app, context, browser }) => {
  await app.devMenu.signInAs(LOGIN_LABEL);
  await expect(app.home.getProgress(1)).toBeVisible();

  await context.setOffline(true);
  await app.home.pressButton('Exercises');
  await app.exercise.pressButton(/^Park a worry/);
  await app.exercise.getControl('textbox', 'Which worry keeps coming back?').fill(WORRY);
  await app.exercise.finishExercise();
  await context.setOffline(false);

  await test.step('the answer reaches a second device', async () => {
    const secondDevice = await browser.newPage();
    await secondDevice.goto('/');
    await new DevMenuPage(secondDevice).signInAs(LOGIN_LABEL);
    await new HomePage(secondDevice).pressButton('Journal');
    await expect(secondDevice.getByText(WORRY)).toBeVisible();
    await secondDevice.close();
  });
});
