import Color from 'color';
import { TONE_COLORS } from '../components/Pill/tones';
import { COLORS } from './tokens';

const MIN_TEXT_CONTRAST = { caregiver: 4.5, consumer: 7 };
const MIN_GRAPHIC_CONTRAST = 3;

function pairWithSurfaces(colorNames) {
  return colorNames.flatMap(name => [
    [name, 'page'],
    [name, 'card'],
  ]);
}

const TEXT_PAIRS = [
  ...pairWithSurfaces(['text', 'mutedText', 'action', 'danger']),
  ...Object.values(TONE_COLORS).map(tone => [tone.content, tone.background]),
  ['onAction', 'action'],
  ['mutedText', 'neutralTint'],
  ['tint', 'text'],
];
const GRAPHIC_PAIRS = pairWithSurfaces(['progress', 'controlOutline']);

describe.each([
  ['caregiver', 'light'],
  ['caregiver', 'dark'],
  ['consumer', 'light'],
  ['consumer', 'dark'],
])('%s colors in %s', (audience, scheme) => {
  const colors = COLORS[audience][scheme];

  function calculateContrast(foreground, background) {
    return Color(colors[foreground]).contrast(Color(colors[background]));
  }

  test.each(TEXT_PAIRS)(
    '%s on %s has the contrast for text',
    (foreground, background) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST[audience],
      );
    },
  );

  test.each(GRAPHIC_PAIRS)(
    '%s on %s has the contrast for graphics',
    (foreground, background) => {
      expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(
        MIN_GRAPHIC_CONTRAST,
      );
    },
  );
});
