import type { Locator } from '@playwright/test';

import { AppPage } from './app-page';

export class HomePage extends AppPage {
  /** Also matches a hidden Home, so an assertion fails when navigation has mounted a second one. */
  getProgress(completedDayCount: number): Locator {
    return this.page.getByLabel(`${completedDayCount} of 10 days completed`, { exact: true });
  }

  async startDay(dayNumber: number): Promise<void> {
    await this.pressButton(`Start Day ${dayNumber}`);
  }

  async openTab(name: 'Home' | 'Chat' | 'Settings'): Promise<void> {
    await this.pressControl(this.page.getByRole('tab', { name }));
  }
}
