import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useMemo } from 'react';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import type { ContentLayout } from '../../hooks/useContentLayout';

const MAX_CONTENT_WIDTHS = { narrow: 600, wide: 1120 };
export const SIDE_PANE_WIDTH = 300;
/** Each pane's half of the gap between them, which leaves room for its cards' shadows. */
export const PANE_PADDING = SPACING.page / 2;

export type ScreenWidth = keyof typeof MAX_CONTENT_WIDTHS;

export function useScreenLayout({
  width,
  hasSidePane,
  hasFooter,
}: {
  width: ScreenWidth;
  hasSidePane: boolean;
  hasFooter: boolean;
}): { page: ContentLayout; body: ContentLayout; bottomInset: number } {
  const insets = useSafeAreaInsets();
  const frameWidth = useSafeAreaFrame().width;
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;

  return useMemo(() => {
    const safeWidth = frameWidth - insets.left - insets.right;
    const contentWidth = Math.min(
      safeWidth - 2 * SPACING.page,
      MAX_CONTENT_WIDTHS[width],
    );
    const margin = (safeWidth - contentWidth) / 2;
    const padding = {
      paddingLeft: insets.left + margin,
      paddingRight: insets.right + margin,
      paddingBottom:
        hasFooter && !hasSidePane ? SPACING.gap : bottomInset + SPACING.page,
    };
    const page = { width: contentWidth, padding };
    const mainPane = {
      width: contentWidth - SIDE_PANE_WIDTH - 2 * PANE_PADDING,
      padding: { ...padding, paddingRight: PANE_PADDING },
    };
    return { page, body: hasSidePane ? mainPane : page, bottomInset };
  }, [
    bottomInset,
    frameWidth,
    hasFooter,
    hasSidePane,
    insets.left,
    insets.right,
    width,
  ]);
}
