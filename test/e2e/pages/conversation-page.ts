import type { Locator } from '@playwright/test';

import { AppPage } from './app-page';

export class ConversationPage extends AppPage {
  readonly replies = this.page.getByRole('button', { name: /^Pip: / });

  getUserMessage(text: string): Locator {
    return this.getControl('group', `You: ${text}`);
  }

  async sendMessage(text: string): Promise<void> {
    await this.getControl('textbox', 'Message').fill(text);
    await this.pressButton('Send');
  }
}
