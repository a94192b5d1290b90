import type { Locator, Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];

export class AppPage {
  constructor(protected readonly page: Page) {}

  /** A string matches the whole name. Screens below a modal stay in the DOM, so the last match wins. */
  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getControl('button', name).click();
  }
}
