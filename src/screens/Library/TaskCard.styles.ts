import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

const PICTURE_ASPECT_RATIO = 1.25;

export const useStyles = createStylesHook(() => ({
  card: { flexGrow: 1, gap: 0, padding: SPACING.small },
  content: { flexGrow: 1, gap: SPACING.small },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, borderRadius: 14 },
  title: { paddingHorizontal: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  stepCount: { flex: 1 },
  // Covers the picture and aligns the pills with its bottom edge, below any face.
  badge: {
    position: 'absolute',
    top: SPACING.small,
    left: SPACING.small,
    right: SPACING.small,
    aspectRatio: PICTURE_ASPECT_RATIO,
    justifyContent: 'flex-end',
    gap: 3,
    padding: 3,
    pointerEvents: 'none',
  },
}));
