const PHONE = { width: 390, height: 844 };
const LANDSCAPE_PHONE = { width: 844, height: 390 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 1024, height: 768 };

export const VARIANTS = {
  'phone-light': { viewport: PHONE },
  'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
  'phone-large-text': { viewport: PHONE, textScale: 2 },
  'phone-landscape': { viewport: LANDSCAPE_PHONE },
  'small-light': { viewport: SMALL_PHONE },
  'small-dark': { viewport: SMALL_PHONE, colorScheme: 'dark' },
  'tablet-light': { viewport: TABLET },
  'tablet-dark': { viewport: TABLET, colorScheme: 'dark' },
};

async function setColorScheme(page, colorScheme) {
  const query = `(prefers-color-scheme: ${colorScheme})`;
  if (await page.evaluate(media => matchMedia(media).matches, query)) {
    return;
  }
  const listener = await page.evaluateHandle(
    media => ({
      changeEvent: new Promise(resolve =>
        matchMedia(media).addEventListener('change', resolve, { once: true }),
      ),
    }),
    query,
  );
  await page.emulateMedia({ colorScheme });
  // Chromium skips the app's change event when a render reads the query first, so no resize may precede it.
  await listener.evaluate(({ changeEvent }) => changeEvent);
}

export async function applyVariant(page, variantName) {
  const {
    viewport,
    colorScheme = 'light',
    textScale = 1,
  } = VARIANTS[variantName];
  await setColorScheme(page, colorScheme);
  await page.setViewportSize(viewport);
  // E-mails and landing pages have no `phone`.
  await page.evaluate(scale => window.phone?.setTextScale(scale), textScale);
}
