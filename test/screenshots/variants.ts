import type { CDPSession, Page } from '@playwright/test';

import { PREVIEW_DISPLAY_EVENT, type PreviewDisplay } from '../../dev/preview-display-event';

const REGULAR_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { size: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const MAX_EXPANDED_HEIGHT = 3000;
const STABLE_FRAME_COUNT = 4;
// An entrance can start after a delay, during which nothing changes.
const ENTRANCE_FRAME_COUNT = 30;
const MAX_ANIMATED_FRAME_COUNT = 30;

interface Variant extends Partial<PreviewDisplay> {
  name: string;
  phone: typeof REGULAR_PHONE;
  /** Names a second picture, as tall as the screen's content. */
  expandedName?: string;
}

export const STANDARD_VARIANT: Variant = {
  name: 'light',
  phone: REGULAR_PHONE,
  expandedName: 'full',
};

/** Ends with the variant in which scenes are played. */
export const VARIANTS: Variant[] = [
  { name: 'dark', phone: REGULAR_PHONE, appearance: 'dark' },
  { name: 'small-dark', phone: SMALL_PHONE, appearance: 'dark' },
  { name: 'small-light', phone: SMALL_PHONE },
  { name: 'small-largest', phone: SMALL_PHONE, fontScale: 2, expandedName: 'small-largest-full' },
  { name: 'largest', phone: REGULAR_PHONE, fontScale: 2 },
  STANDARD_VARIANT,
];

const cdpSessions = new WeakMap<Page, CDPSession>();

/** Resolves when the DOM stops changing, or after a limited wait for an endless animation. */
async function waitForStableLayout(
  page: Page,
  stableFrameCount = STABLE_FRAME_COUNT,
): Promise<void> {
  await page.evaluate(
    async ({ stableFrameCount, maxFrameCount }) => {
      // The app learns of new safe-area insets at the end of a CSS transition.
      const transitions = document.getAnimations().filter((item) => item instanceof CSSTransition);
      await Promise.allSettled(transitions.map(({ finished }) => finished));

      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      for (
        let frame = 0;
        frame < maxFrameCount && unchangedFrameCount < stableFrameCount;
        frame++
      ) {
        unchangedFrameCount++;
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
      await document.fonts.ready;
    },
    { stableFrameCount, maxFrameCount: stableFrameCount + MAX_ANIMATED_FRAME_COUNT },
  );
}

export async function waitForEntrance(page: Page): Promise<void> {
  await waitForStableLayout(page, ENTRANCE_FRAME_COUNT);
}

export async function applyVariant(
  page: Page,
  { phone, appearance = 'system', fontScale = 1 }: Variant,
): Promise<void> {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: phone.insets });
  await page.setViewportSize(phone.size);
  // `emulateMedia` is unsuitable: Chromium can omit its change event while the app renders.
  await page.evaluate(
    ({ eventName, detail }) => dispatchEvent(new CustomEvent(eventName, { detail })),
    { eventName: PREVIEW_DISPLAY_EVENT, detail: { appearance, fontScale } },
  );
  await waitForStableLayout(page);
}

/** Makes the viewport as tall as the screen's content. Returns false if nothing overflows. */
export async function expandViewport(page: Page, { phone }: Variant): Promise<boolean> {
  const overflowHeight = await page.evaluate(() =>
    Math.max(
      ...Array.from(document.querySelectorAll('div'), (element) =>
        getComputedStyle(element).overflowY === 'auto'
          ? element.scrollHeight - element.clientHeight
          : 0,
      ),
    ),
  );
  if (overflowHeight === 0 || (await page.getByRole('dialog').count()) > 0) return false;

  const { width, height } = phone.size;
  await page.setViewportSize({
    width,
    height: Math.min(height + overflowHeight, MAX_EXPANDED_HEIGHT),
  });
  await waitForStableLayout(page);
  return true;
}
