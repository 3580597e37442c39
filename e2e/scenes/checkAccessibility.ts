import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import {
  findHiddenMainAction,
  findHorizontalOverflow,
  findRawText,
  findSmallTargets,
} from './layoutChecks';
import { applyVariant } from './variants';

const MIN_TARGET_SIZES = { caregiver: 48, consumer: 64 };
const MIN_CONTRAST_RATIOS = { caregiver: 4.5, consumer: 7 };
const FAILING_IMPACTS = ['serious', 'critical'];
const SHEET_SELECTOR = '[role="dialog"]';
const AXE_OPTIONS_BY_VARIANT = {
  // Roles and labels are the same in every variant.
  'small-dark': { runOnly: ['color-contrast'] },
  // Scenes continue in the last variant.
  'phone-light': {},
};

/** axe's default accepts a lower ratio for large text. */
function buildContrastChecks(expected) {
  const contrastRatio = { normal: { expected }, large: { expected } };
  return { 'color-contrast': { options: { contrastRatio } } };
}

async function findAxeViolations(page, rootSelector, axeOptions) {
  const { violations } = await new AxeBuilder({ page })
    // No page has a cross-origin frame, so axe needs no second page to merge results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...axeOptions })
    .include(rootSelector)
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

async function findViolations(page, audience, variantName) {
  // Only the top sheet has the dialog role, and nothing under it can be reached.
  const hasSheet = await page.locator(SHEET_SELECTOR).isVisible();
  const rootSelector = hasSheet ? SHEET_SELECTOR : 'html';
  const root = page.locator(rootSelector);
  return [
    ...(await findAxeViolations(page, rootSelector, {
      ...AXE_OPTIONS_BY_VARIANT[variantName],
      checks: buildContrastChecks(MIN_CONTRAST_RATIOS[audience]),
    })),
    ...(await findSmallTargets(root, MIN_TARGET_SIZES[audience])),
    ...(await findHorizontalOverflow(root)),
    ...(await findHiddenMainAction(root)),
    ...(await findRawText(root)),
  ];
}

/** Polls, so that a state in mid-render does not fail. A failure lets the scene go on to its later states. */
export async function checkAccessibility(page, name, audience) {
  for (const variantName of Object.keys(AXE_OPTIONS_BY_VARIANT)) {
    await applyVariant(page, variantName);
    await expect
      .configure({ soft: true })
      .poll(() => findViolations(page, audience, variantName), {
        message: `accessibility violations in ${variantName}/${name}`,
        timeout: 60_000,
        intervals: [1000, 5000, 60_000],
      })
      .toEqual([]);
  }
}
