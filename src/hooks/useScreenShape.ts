import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_SHORT_HEIGHT = 670;

interface ScreenShape {
  /** A small phone, or any phone in landscape. */
  isShort: boolean;
  isLandscape: boolean;
  isLandscapePhone: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useSafeAreaFrame();
  const isShort = height <= MAX_SHORT_HEIGHT;
  const isLandscape = width > height;
  return { isShort, isLandscape, isLandscapePhone: isShort && isLandscape };
}
