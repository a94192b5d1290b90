import { expect } from '@playwright/test';

import { ConversationPage } from './conversation-page';

/** The intro and the check-in. */
export class IntroPage extends ConversationPage {
  async giveConsent(): Promise<void> {
    await this.pressButton('I’m 18 or older, and I agree');
  }

  async answerQuestions(answers: string[]): Promise<void> {
    for (const [index, answer] of answers.entries()) {
      const stepName = `Step ${index + 1} of ${answers.length}`;
      await expect(this.getControl('progressbar', stepName)).toBeVisible();
      await this.sendMessage(answer);
    }
  }
}
