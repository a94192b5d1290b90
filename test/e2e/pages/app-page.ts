import { setTimeout } from 'node:timers/promises';

import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_INTERVAL_MS } from '../../../apps/mobile/src/lib/double-tap';

type Role = Parameters<Page['getByRole']>[0];

let lastPressAtMs = 0;

export class AppPage {
  constructor(protected readonly page: Page) {}

  /** A string matches the whole name. Screens below a modal stay in the DOM, so the last match wins. */
  getControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  /** Keeps presses apart, because the app ignores one that could be the end of a double tap. */
  async pressControl(control: Locator, options?: Parameters<Locator['click']>[0]): Promise<void> {
    await setTimeout(Math.max(0, lastPressAtMs + DOUBLE_TAP_INTERVAL_MS - Date.now()));
    await control.click(options);
    lastPressAtMs = Date.now();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.pressControl(this.getControl('button', name));
  }
}
