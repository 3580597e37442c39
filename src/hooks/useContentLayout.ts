import { createContext, useContext } from 'react';
import { SPACING } from '../constants/tokens';
import { useTheme } from '../context/ThemeContext';

const MIN_REGULAR_WIDTH = 300;

export interface ContentLayout {
  /** The width between the page margins. */
  width: number;
  /** The padding that keeps content clear of the margins, the safe area and the tab bar. */
  padding: { paddingLeft: number; paddingRight: number; paddingBottom: number };
}

export const ContentLayoutContext = createContext<ContentLayout>({
  width: 0,
  padding: { paddingLeft: 0, paddingRight: 0, paddingBottom: 0 },
});

/** Returns the layout of the enclosing Screen. */
export function useContentLayout(): ContentLayout {
  return useContext(ContentLayoutContext);
}

/** True on a small phone or with large text, where decorative elements are reduced or omitted. */
export function useIsCompact(): boolean {
  const { textScale } = useTheme();
  return useContentLayout().width / textScale < MIN_REGULAR_WIDTH;
}

/** Fits as many columns of at least `minColumnWidth` as the enclosing Screen allows. */
export function useColumnLayout(minColumnWidth: number): {
  columnCount: number;
  columnWidth: number;
} {
  const { width } = useContentLayout();
  const columnCount = Math.max(
    Math.floor((width + SPACING.gap) / (minColumnWidth + SPACING.gap)),
    1,
  );
  return {
    columnCount,
    columnWidth: Math.floor(
      (width - SPACING.gap * (columnCount - 1)) / columnCount,
    ),
  };
}
