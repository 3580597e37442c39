import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const MIN_TARGET_SIZES = { caregiver: 48, consumer: 64 };
const FAILING_IMPACTS = ['serious', 'critical'];
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'a[href], button, input, textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(', ');
const SHEET_SELECTOR = '[role="dialog"]';

async function findAxeViolations(page, rootSelector) {
  const { violations } = await new AxeBuilder({ page })
    // No page has a cross-origin frame, so axe needs no second page to merge results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include(rootSelector)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

async function findSmallTargets(page, rootSelector, minSize) {
  const targets = await page
    .locator(rootSelector)
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        // WCAG exempts a link inside a sentence.
        .filter(
          element =>
            !(
              element.role === 'link' &&
              getComputedStyle(element).display === 'inline'
            ),
        )
        .map(element => ({
          name: element.ariaLabel ?? element.textContent,
          width: element.offsetWidth,
          height: element.offsetHeight,
        })),
    );
  return targets
    .filter(({ width, height }) => Math.min(width, height) < minSize)
    .map(
      ({ name, width, height }) =>
        `touch target "${name}" is ${width} × ${height}, under ${minSize}`,
    );
}

async function findViolations(page, audience) {
  // Only the top sheet has the dialog role, and nothing under it can be reached.
  const hasSheet = await page.locator(SHEET_SELECTOR).isVisible();
  const rootSelector = hasSheet ? SHEET_SELECTOR : 'html';
  return [
    ...(await findAxeViolations(page, rootSelector)),
    ...(await findSmallTargets(page, rootSelector, MIN_TARGET_SIZES[audience])),
  ];
}

/** Polls, so that a state in mid-render does not fail. A failure lets the scene go on to its later states. */
export function checkAccessibility(page, name, audience) {
  return expect
    .configure({ soft: true })
    .poll(() => findViolations(page, audience), {
      message: `accessibility violations in ${name}`,
      timeout: 60_000,
      intervals: [1000, 5000, 60_000],
    })
    .toEqual([]);
}
