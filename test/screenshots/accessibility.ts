import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 48;
const MAX_UNBROKEN_WORD_LENGTH = 14;
const CONTROL_SELECTOR = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

/** Describes each element with a serious or critical violation, such as a missing name. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // The legacy mode spares a second page, which only frames need. A phone has no document title.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules('document-title')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Describes each visible control that is narrower or lower than `MIN_TARGET_SIZE`. */
export async function findSmallTargets(page: Page): Promise<string[]> {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        name: element.ariaLabel ?? element.innerText,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls
    .filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE)
    .map(({ name, width, height }) => `target-size: "${name}" is ${width}x${height}`);
}

/** Describes each visible word that is split over two lines. Longer strings have to be split. */
export async function findBrokenWords(page: Page): Promise<string[]> {
  const words = await page.evaluate((maxWordLength) => {
    const brokenWords: string[] = [];
    const range = document.createRange();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      if (node.parentElement?.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(/[\p{L}\d@.]+/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineTops.size > 1 && word.length <= maxWordLength) brokenWords.push(word);
      }
    }
    return brokenWords;
  }, MAX_UNBROKEN_WORD_LENGTH);
  return words.map((word) => `broken-word: "${word}"`);
}
