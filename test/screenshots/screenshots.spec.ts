import path from 'node:path';

import { expect, test } from '@playwright/test';

import { findAxeViolations, findBrokenWords, findSmallTargets } from './accessibility';
import { playSequence } from './play-sequence';
import { SEQUENCES } from './sequences';
import {
  applyVariant,
  expandViewport,
  STANDARD_VARIANT,
  VARIANTS,
  waitForEntrance,
} from './variants';

const { SCREENSHOT_DIRECTORY = 'test-results', SCENE_PATTERN = '' } = process.env;
const scenePattern = new RegExp(SCENE_PATTERN);

for (const sequence of SEQUENCES) {
  const sceneNames = sequence.scenes
    .map(([name]) => name)
    .filter((name) => scenePattern.test(name));
  if (sceneNames.length === 0) continue;

  test(sceneNames.join(', '), async ({ page }) => {
    for await (const sceneName of playSequence(page, sequence, sceneNames)) {
      const saveScreenshot = (variantName: string) =>
        page.screenshot({
          path: path.join(SCREENSHOT_DIRECTORY, `${sceneName}.${variantName}.png`),
        });

      await waitForEntrance(page);
      const problems = [];
      for (const variant of VARIANTS) {
        await applyVariant(page, variant);
        await saveScreenshot(variant.name);
        problems.push(...(await findSmallTargets(page)), ...(await findBrokenWords(page)));
        if (variant.expandedName && (await expandViewport(page, variant))) {
          await saveScreenshot(variant.expandedName);
        }
      }
      problems.push(...(await findAxeViolations(page)));
      await applyVariant(page, STANDARD_VARIANT);

      expect.soft([...new Set(problems)], `Accessibility of ${sceneName}`).toEqual([]);
    }
  });
}
