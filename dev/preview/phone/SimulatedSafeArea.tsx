import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

const NOTCH_INSETS = { top: 54, right: 0, bottom: 30, left: 0 };
const LANDSCAPE_NOTCH_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
const STATUS_BAR_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

function getInsets(width: number, height: number): EdgeInsets {
  if (height > 2 * width) {
    return NOTCH_INSETS;
  }
  return width > 2 * height ? LANDSCAPE_NOTCH_INSETS : STATUS_BAR_INSETS;
}

/** A browser has no notch. A window with the proportions of a notched phone gets its insets. */
export function SimulatedSafeArea({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={getInsets(width, height)}>
        {children}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
