import { expect } from '@playwright/test';
import { DEMO_PIN } from '../../dev/demo/demoLogins';
import { REPEATED_TAP_INTERVAL_MS } from '../../src/domain/tapGuard';

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the screens that lie under the current one. */
export function getVisibleText(scope, text) {
  return scope.getByText(text).filter({ visible: true });
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

/** The preview downloads a file that a phone would open or share. */
export async function pressDownloadButton(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, name),
  ]);
  return download;
}

/** Presses a control of a consumer screen, late enough that the tap guard accepts it. */
export async function tapControl(locator) {
  await locator.page().waitForTimeout(REPEATED_TAP_INTERVAL_MS);
  await locator.click();
}

export function tapButton(scope, name) {
  return tapControl(getButton(scope, name));
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function openList(page, personName) {
  return pressButton(page, new RegExp(`^${personName} `));
}

export function getCard(page, title) {
  return page.getByRole('group', { name: title });
}

export async function holdAppIcon(page) {
  await page.getByRole('img', { name: 'Steplark' }).hover();
  await page.mouse.down();
  await getButton(page, 'Caregiver mode').waitFor();
  await page.mouse.up();
}

export async function openPinSheet(page) {
  await holdAppIcon(page);
  await pressButton(page, 'Caregiver mode');
}

export function enterPin(page, pin = DEMO_PIN) {
  return page.getByLabel('PIN', { exact: true }).fill(pin);
}

export async function enterCaregiverMode(page) {
  await openPinSheet(page);
  await enterPin(page);
}

export function readStorage(page) {
  return page.evaluate(async () => {
    const { storage } = window.phone.services.adapters;
    return JSON.stringify(await storage.getAll());
  });
}

export function setSwitches(page, switches) {
  return page.evaluate(values => window.phone.setSwitches(values), switches);
}

/** Waits until an audio file whose URL matches, or an utterance whose text matches, has started. */
export function expectAudio(page, pattern) {
  return expect
    .poll(() => page.evaluate(() => window.phone.audioLog))
    .toContainEqual(expect.stringMatching(pattern));
}
