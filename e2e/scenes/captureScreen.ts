import { test } from '@playwright/test';
import { checkAccessibility } from './checkAccessibility';
import { applyVariant, VARIANTS } from './variants';

const SETTLE_DELAY_MS = 350;

/** Writes screenshots/<variant>/<name>.png. VARIANTS=phone-light,small-dark limits the variants. */
async function saveScreenshots(page, name, scrollTarget) {
  for (const variantName of process.env.VARIANTS?.split(',') ??
    Object.keys(VARIANTS)) {
    await applyVariant(page, variantName);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await scrollTarget?.evaluate(element => element.scrollIntoView());
    await page.screenshot({
      path: `screenshots/${variantName}/${name}.png`,
      // Scenes press Escape, after which the browser draws a focus ring that a phone does not.
      style: ':focus-visible { outline: none !important }',
    });
  }
  await applyVariant(page, 'phone-light');
}

/**
 * Records one state: as screenshots, or as an accessibility check in the project of that name.
 * Each screenshot scrolls to the locator `scrollTarget`.
 */
export async function captureScreen(
  page,
  name,
  { audience = 'caregiver', scrollTarget = null } = {},
) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return test.info().project.name === 'accessibility'
    ? checkAccessibility(page, name, audience)
    : saveScreenshots(page, name, scrollTarget);
}

export function captureConsumerScreen(page, name) {
  return captureScreen(page, name, { audience: 'consumer' });
}
