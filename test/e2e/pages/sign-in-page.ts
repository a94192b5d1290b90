import { expect } from '@playwright/test';

import { AppPage } from './app-page';

export class SignInPage extends AppPage {
  private readonly codeField = this.getControl('textbox', '6-digit code');

  async acceptDisclaimer(): Promise<void> {
    await this.pressControl(this.getControl('checkbox', 'I understand'));
    await this.pressButton('Continue');
  }

  async requestCode(email: string): Promise<void> {
    await this.getControl('textbox', 'Email address').fill(email);
    await this.pressButton('Send code');
    await expect(this.codeField).toBeAttached();
  }

  async enterCode(code: string): Promise<void> {
    await this.codeField.fill(code);
  }
}
