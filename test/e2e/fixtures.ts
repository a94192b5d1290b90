import { test as baseTest, expect, type Page } from '@playwright/test';

import { ConversationPage } from './pages/conversation-page';
import { DevMenuPage } from './pages/dev-menu-page';
import { ExercisePage } from './pages/exercise-page';
import { HomePage } from './pages/home-page';
import { IntroPage } from './pages/intro-page';
import { PaywallPage } from './pages/paywall-page';
import { PlanPage } from './pages/plan-page';
import { SessionPage } from './pages/session-page';
import { SignInPage } from './pages/sign-in-page';

// The browser and the Firestore SDK log failed requests, which the offline test causes.
const NETWORK_LOG_PATTERN = /Failed to load resource|@firebase\/firestore/;

function createPages(page: Page) {
  return {
    chat: new ConversationPage(page),
    devMenu: new DevMenuPage(page),
    exercise: new ExercisePage(page),
    home: new HomePage(page),
    intro: new IntroPage(page),
    paywall: new PaywallPage(page),
    plan: new PlanPage(page),
    session: new SessionPage(page),
    signIn: new SignInPage(page),
  };
}

/** `app` opens the app signed out, and fails the test on an uncaught or logged error. */
export const test = baseTest.extend<{ app: ReturnType<typeof createPages> }>({
  app: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });

    await page.clock.install();
    await page.goto('/');
    await runTest(createPages(page));

    expect(errors.filter((error) => !NETWORK_LOG_PATTERN.test(error))).toEqual([]);
  },
});
