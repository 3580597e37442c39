import { expect } from '@playwright/test';
import { getButton, openTab, pressButton } from './actions';
import { chooseFixture } from './media';

export async function openNewTask(page) {
  await openTab(page, 'Library');
  await pressButton(page, 'New');
}

export async function openLibraryTask(page, title) {
  await openTab(page, 'Library');
  await page.getByLabel('Search tasks').fill(title);
  await getButton(page, `Preview ${title}`).first().click();
  await pressButton(page, 'Edit');
}

export function fillTitle(page, title) {
  return page.getByLabel('Title', { exact: true }).fill(title);
}

export async function takePhoto(page) {
  await chooseFixture(page, 'photo.jpg', () => pressButton(page, 'Take photo'));
  await expect(page.locator('img[src^="blob:"]').first()).toBeAttached();
}

/** Records a second from Chromium's fake microphone. `scope` contains the button that starts it. */
export async function recordVoice(page, scope = page) {
  await pressButton(scope, 'Record voice');
  await page
    .getByLabel('Record your voice')
    .getByText(/^0:0[1-9]/)
    .waitFor();
  await pressButton(page, 'Stop recording');
  await pressButton(page, 'Use recording');
}

export function getStepSheet(page) {
  return page.getByLabel(/^Step \d+$/);
}

/** Leaves the step's sheet open. */
export async function addVideoStep(page, text, fixtureName) {
  await pressButton(page, 'Add step');
  await page.getByLabel('Words for this step').fill(text);
  await pressButton(getStepSheet(page), 'Add video');
  await chooseFixture(page, fixtureName, () =>
    pressButton(page, 'Record a video'),
  );
  await getButton(getStepSheet(page), /^Video · /).waitFor();
}
