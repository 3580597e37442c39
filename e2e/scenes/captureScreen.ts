import { test } from '@playwright/test';
import { checkAccessibility } from './checkAccessibility';

const PHONE = { width: 390, height: 844 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 1024, height: 768 };
const SETTLE_DELAY_MS = 350;

const VARIANTS = {
  'phone-light': { viewport: PHONE },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  'phone-large-text': { viewport: PHONE, textScale: 2 },
  'phone-landscape': { viewport: LANDSCAPE_PHONE },
  'small-light': { viewport: SMALL_PHONE },
  'small-dark': { viewport: SMALL_PHONE, colorScheme: 'dark' },
  'tablet-light': { viewport: TABLET },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
};

async function applyVariant(
  page,
  { viewport, colorScheme = 'light', textScale = 1 },
) {
  await page.emulateMedia({ colorScheme });
  // Chromium skips the media query's change event when a render reads the query before the next frame.
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.setViewportSize(viewport);
  // E-mails and landing pages have no `phone`.
  await page.evaluate(scale => window.phone?.setTextScale(scale), textScale);
}

/** Writes screenshots/<variant>/<name>.png. VARIANTS=phone-light,small-dark limits the variants. */
async function saveScreenshots(page, name) {
  for (const variantName of process.env.VARIANTS?.split(',') ??
    Object.keys(VARIANTS)) {
    await applyVariant(page, VARIANTS[variantName]);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
  }
  await applyVariant(page, VARIANTS['phone-light']);
}

/** Records one state: as screenshots, or as an accessibility check in the project of that name. */
export async function captureScreen(
  page,
  name,
  { audience = 'caregiver' } = {},
) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  return test.info().project.name === 'accessibility'
    ? checkAccessibility(page, name, audience)
    : saveScreenshots(page, name);
}

export function captureConsumerScreen(page, name) {
  return captureScreen(page, name, { audience: 'consumer' });
}
