import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './appDriver';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment';

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];

const HIDE_DEV_OVERLAYS =
  '[data-testid="dev-menu-handle"], .__expo_fast_refresh { display: none !important }';

/** Saves the screen once two frames in a row are equal. */
async function saveStableScreenshot(page: Page, path: string): Promise<void> {
  let previousImage: Buffer = Buffer.alloc(0);
  const isStable = async () => {
    const image = await page.screenshot({
      path,
      animations: 'disabled',
      style: HIDE_DEV_OVERLAYS,
    });
    const isEqual = image.equals(previousImage);
    previousImage = image;
    return isEqual;
  };
  await expect.poll(isStable, { intervals: [150] }).toBe(true);
}

async function checkAccessibility(page: Page, name: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .exclude('[aria-hidden="true"]')
    .analyze();
  const findings = violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(-120)} ${node.any[0]?.message}`)
  );
  expect.soft(findings, `accessibility of ${name}`).toEqual([]);
}

/**
 * Writes `screenshots/<variant>/<name>.png` for each variant, and checks labels and contrast.
 * `small` is in German, which has the longest words.
 */
export async function captureScreen(
  app: AppDriver,
  name: string
): Promise<void> {
  const { page } = app;
  await page.mouse.move(0, 0);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveStableScreenshot(page, `screenshots/${colorScheme}/${name}.png`);
    await checkAccessibility(page, `${colorScheme}/${name}`);
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.runDevAction('Deutsch');
  await saveStableScreenshot(page, `screenshots/small/${name}.png`);
  await app.runDevAction('Phone language');
  await page.setViewportSize(PHONE_VIEWPORT);
}
