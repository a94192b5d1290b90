import { expect } from '@playwright/test';

import { AppPage } from './app-page';

export class DevMenuPage extends AppPage {
  private async runCommand(label: string): Promise<void> {
    await this.pressButton('Dev menu');
    await this.pressControl(this.page.getByRole('dialog').getByRole('button', { name: label }));
    await expect(this.getControl('heading', 'Dev menu')).toBeHidden();
  }

  /** Each test login has one account, so two tests must not use the same one. */
  async signInAs(loginLabel: string): Promise<void> {
    await this.runCommand(loginLabel);
  }

  async advanceDay(): Promise<void> {
    await this.runCommand('Next day');
  }

  async readSignInCode(): Promise<string> {
    await this.pressButton('Dev menu');
    const code = await this.page.getByText(/^\d{6}$/).innerText();
    await this.pressButton('Close dev menu');
    return code;
  }
}
