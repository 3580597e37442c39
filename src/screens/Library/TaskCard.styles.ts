import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

// Multiplied by the text scale: cards widen with it, and the picture keeps its height.
const PICTURE_ASPECT_RATIO = 1.25;

export const useStyles = createStylesHook(({ colors, textScale }) => ({
  card: { flexGrow: 1, gap: 0, padding: SPACING.small },
  content: { flexGrow: 1, gap: SPACING.small },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO * textScale, borderRadius: 14 },
  title: { paddingHorizontal: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  stepCount: { flex: 1 },
  // Covers the picture and aligns the pills with its bottom edge, below any face.
  badges: {
    position: 'absolute',
    top: SPACING.small,
    left: SPACING.small,
    right: SPACING.small,
    aspectRatio: PICTURE_ASPECT_RATIO * textScale,
    justifyContent: 'flex-end',
    gap: 2,
    padding: 2,
    pointerEvents: 'none',
  },
  // Separates a pill from a tile of the same color.
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    padding: 2,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
}));
