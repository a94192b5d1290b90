import type { Locator } from '@playwright/test';

import { AppPage } from './app-page';

export class PlanPage extends AppPage {
  getAvailableDay(dayNumber: number): Locator {
    return this.getControl('button', new RegExp(`^Day ${dayNumber}, .*, available$`));
  }

  async openDay(dayNumber: number): Promise<void> {
    await this.pressControl(this.getAvailableDay(dayNumber));
  }
}
