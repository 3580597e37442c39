import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';

const MAX_SHORT_HEIGHT = 670;
const MAX_NARROW_WIDTH = 350;
const MIN_WIDE_WIDTH = 740;

interface ScreenShape {
  /** A small phone, or any phone in landscape. */
  isShort: boolean;
  isNarrow: boolean;
  /** Two panes fit side by side at the current text size. */
  isWide: boolean;
  isLandscape: boolean;
  isLandscapePhone: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useSafeAreaFrame();
  const { textScale } = useTheme();
  const isShort = height <= MAX_SHORT_HEIGHT;
  const isLandscape = width > height;
  return {
    isShort,
    isNarrow: width <= MAX_NARROW_WIDTH,
    isWide: width >= MIN_WIDE_WIDTH * textScale,
    isLandscape,
    isLandscapePhone: isShort && isLandscape,
  };
}
