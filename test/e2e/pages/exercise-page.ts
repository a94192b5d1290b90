import { expect } from '@playwright/test';

import { AppPage } from './app-page';

export class ExercisePage extends AppPage {
  private readonly pauseButton = this.getControl('button', 'Pause');
  private readonly nextButton = this.getControl('button', /^(Next|Finish|Save to journal)$/);
  private readonly doneButton = this.getControl('button', 'Done');
  private readonly answerField = this.getControl('textbox', /\?$/);

  private async advanceExercise(): Promise<void> {
    if (await this.pauseButton.isVisible()) {
      await this.page.clock.fastForward('05:00');
      await this.page.clock.setSystemTime(new Date());
    }
    if (await this.answerField.isVisible()) await this.answerField.fill('A walk by the river');
    if (await this.nextButton.isVisible())
      await this.pressControl(this.nextButton, { timeout: 5000 });
  }

  /** Plays an exercise of any type to its end, because in a session the model chooses the type. */
  async finishExercise(): Promise<void> {
    await expect(async () => {
      await this.advanceExercise();
      await expect(this.doneButton).toBeVisible({ timeout: 1000 });
    }).toPass();
    await this.pressControl(this.doneButton);
  }
}
