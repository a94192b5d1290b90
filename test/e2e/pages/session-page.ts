import { expect, type Locator } from '@playwright/test';

import { ConversationPage } from './conversation-page';

export class SessionPage extends ConversationPage {
  private readonly skipButton = this.getControl('button', 'Skip');
  private readonly beginButton = this.getControl('button', 'Begin');

  private getStep(stepNumber: number): Locator {
    return this.getControl('progressbar', new RegExp(`^Step ${stepNumber} of`));
  }

  /** The model chooses the number of prompts, so this continues until the exercise is offered. */
  private async passPrompts(passPrompt: (index: number) => Promise<void>): Promise<void> {
    for (let index = 0; ; index++) {
      await expect(this.getStep(index + 1)).toBeVisible();
      await expect(this.skipButton.or(this.beginButton)).toBeVisible();
      if (await this.beginButton.isVisible()) return;
      await passPrompt(index);
    }
  }

  async answerPrompts(answers: string[]): Promise<void> {
    await this.passPrompts((index) => this.sendMessage(answers[index] ?? 'I’m not sure'));
  }

  async answerReflection(text: string): Promise<void> {
    await expect(this.skipButton).toBeVisible();
    await this.sendMessage(text);
  }

  async skipToSmallStep(): Promise<void> {
    await this.passPrompts(() => this.pressControl(this.skipButton));
    await this.pressButton('Not today');
    await this.pressControl(this.skipButton);
  }

  async beginExercise(): Promise<void> {
    await this.pressControl(this.beginButton);
  }

  async selectSuggestedStep(): Promise<void> {
    await this.pressControl(
      this.getControl('radiogroup', 'Suggested small steps').getByRole('radio').first(),
    );
  }

  async writeSmallStep(text: string): Promise<void> {
    await this.getControl('textbox', 'Your own small step').fill(text);
  }

  async completeDay(dayNumber: number): Promise<void> {
    await this.pressButton(`Complete Day ${dayNumber}`);
    await expect(this.getControl('heading', `Day ${dayNumber}, planted`)).toBeVisible();
  }
}
