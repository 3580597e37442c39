import { COLORS } from '../../src/constants/tokens';

const ACTION_COLORS = Object.values(COLORS).flatMap(({ light, dark }) => [
  light.action,
  dark.action,
]);
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'a[href], button, input, textarea',
  ...CONTROL_ROLES.map(role => `[role="${role}"]`),
].join(', ');

export async function findSmallTargets(root, minSize) {
  const targets = await root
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

/** Finds text and controls that cross a side of the window. A bar that scrolls sideways must show only its selected radio. */
export async function findHorizontalOverflow(root) {
  const names = await root
    .locator(CONTROL_SELECTOR)
    .or(root.getByText(/\S/))
    .filter({ visible: true })
    .evaluateAll(elements => {
      function isInScrollingBar(element) {
        if (!element) {
          return false;
        }
        return (
          getComputedStyle(element).overflow === 'auto hidden' ||
          isInScrollingBar(element.parentElement)
        );
      }
      return elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > window.innerWidth + 1;
        })
        .filter(
          element =>
            element.matches('[role="radio"][aria-checked="true"]') ||
            !isInScrollingBar(element),
        )
        .map(element => element.ariaLabel ?? element.textContent);
    });
  return names.map(name => `"${name}" overflows the window horizontally`);
}

/** A screen that has primary buttons must show one of them without scrolling. */
export function findHiddenMainAction(root) {
  return root.locator('button:visible').evaluateAll((buttons, actionColors) => {
    // A style declaration converts each color to the notation of computed styles.
    const { style } = document.createElement('div');
    const computedColors = actionColors.map(
      color => Object.assign(style, { color }).color,
    );
    const primaryButtons = buttons.filter(button =>
      computedColors.includes(getComputedStyle(button).backgroundColor),
    );
    return primaryButtons.some(
      button => button.getBoundingClientRect().bottom <= window.innerHeight,
    )
      ? []
      : primaryButtons.map(
          button => `main action "${button.textContent}" is below the window`,
        );
  }, ACTION_COLORS);
}

/** A string outside a Text is an error on a phone. The preview gives each Text a `dir` attribute. */
export function findRawText(root) {
  return root.evaluate(rootElement =>
    // E-mails and landing pages have no `phone`.
    [...(window.phone ? rootElement.querySelectorAll('div, button') : [])]
      .filter(element => !element.closest('[dir="auto"]'))
      .flatMap(element => [...element.childNodes])
      .filter(node => node.nodeType === Node.TEXT_NODE && node.data !== '')
      .map(node => `"${node.data}" is outside a Text`),
  );
}
