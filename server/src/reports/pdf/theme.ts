export type Pdf = PDFKit.PDFDocument;

/** In points, from the top left of the page. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

// The app's light theme.
export const COLORS = {
  action: '#047857',
  bar: '#6EE7B7',
  card: '#F6F9F7',
  text: '#111827',
  mutedText: '#4B5563',
  outline: '#DFE5E2',
};

export const GAP = 12;

/** Returns column `index` of `columnCount` equal columns. */
export function getColumnBox(
  box: Box,
  index: number,
  columnCount: number,
): Box {
  const width = (box.width - GAP * (columnCount - 1)) / columnCount;
  return { ...box, x: box.x + index * (width + GAP), width };
}
