import { expect, type Page } from '@playwright/test';

import type { Sequence } from './scene';
import { SceneApp } from './scene-app';
import { signInAsNewAccount } from './sign-in';
import { applyVariant, STANDARD_VARIANT } from './variants';

/** Yields each of `sceneNames` while the page shows it, and stops after the last one. */
export async function* playSequence(
  page: Page,
  { login, seed, setUp, scenes }: Sequence,
  sceneNames: string[],
): AsyncGenerator<string> {
  const app = new SceneApp(page);
  // Reanimated reads the preference once, at launch.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto('/');
  await applyVariant(page, STANDARD_VARIANT);
  await setUp?.(app);
  if (login) await signInAsNewAccount(page, login, seed);

  for (const [name, expectedText, ...actions] of scenes) {
    for (const runAction of actions) await runAction(app);
    await expect(app.getText(expectedText), `Scene ${name}`).toBeVisible();
    if (!sceneNames.includes(name)) continue;

    const style = await page.addStyleTag({ content: '[aria-label="Dev menu"] { display: none }' });
    yield name;
    await style.evaluate((element: Element) => element.remove());
    if (name === sceneNames.at(-1)) return;
  }
}
