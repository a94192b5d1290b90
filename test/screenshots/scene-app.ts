import { expect, type Locator } from '@playwright/test';

import { AppPage } from '../e2e/pages/app-page';
import { HomePage } from '../e2e/pages/home-page';
import { IntroPage } from '../e2e/pages/intro-page';
import { SessionPage } from '../e2e/pages/session-page';
import { SignInPage } from '../e2e/pages/sign-in-page';
import { NetworkFaults } from './network-faults';

const LONG_PRESS_MS = 1000;

/** The actions with which a scene is reached. */
export class SceneApp extends AppPage {
  readonly conversation = new IntroPage(this.page);
  readonly home = new HomePage(this.page);
  readonly network = new NetworkFaults(this.page);
  readonly session = new SessionPage(this.page);
  readonly signIn = new SignInPage(this.page);

  getText(text: string): Locator {
    const matches = this.page.getByText(text).or(this.page.getByLabel(text));
    return matches.filter({ visible: true }).last();
  }

  /** Relaunches the app, as a deep link does. */
  async openRoute(route: string): Promise<void> {
    await this.page.goto(route);
  }

  /** Presses in turn the controls, of any role, whose names contain `names`. */
  async pressControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      const roles = ['button', 'tab', 'link', 'switch', 'checkbox', 'radio'] as const;
      const matches = roles.map((role) => this.page.getByRole(role, { name }));
      await this.pressControl(matches.reduce((union, match) => union.or(match)).last());
    }
  }

  /** Fills the last field of the screen, and then presses the controls of `names`. */
  async enterText(text: string, ...names: (string | RegExp)[]): Promise<void> {
    await this.page.getByRole('textbox').last().fill(text);
    await this.pressControls(...names);
  }

  /** Waits for the fade, after which the returning focus can scroll the screen under a press. */
  async closeDialog(controlName: string): Promise<void> {
    await this.pressControls(controlName);
    await expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  async waitForText(text: string): Promise<void> {
    await expect(this.getText(text)).toBeVisible();
  }

  /** Accepts the browser dialog that stands in for a system prompt. Other dialogs are dismissed. */
  async enableSwitch(name: string): Promise<void> {
    this.page.once('dialog', (dialog) => dialog.accept());
    await this.pressControls(name);
    await expect(this.getControl('switch', name)).toBeChecked();
  }

  async failStorageWrites(): Promise<void> {
    await this.page.evaluate(() => {
      Storage.prototype.setItem = () => {
        throw new Error('Storage quota exceeded');
      };
    });
  }

  async openReplyMenu(): Promise<void> {
    await this.pressControl(this.conversation.replies.last(), { delay: LONG_PRESS_MS });
  }
}
