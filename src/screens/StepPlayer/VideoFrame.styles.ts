import { SPACING, VIDEO_COLORS } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ sizes }) => ({
  frame: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    borderRadius: sizes.controlRadius,
    backgroundColor: VIDEO_COLORS.card,
    pointerEvents: 'none',
  },
  hidden: { opacity: 0 },
  video: { flex: 1 },
  track: {
    position: 'absolute',
    left: SPACING.card,
    right: 70,
    bottom: SPACING.card,
    height: 8,
    overflow: 'hidden',
    borderRadius: 4,
    backgroundColor: VIDEO_COLORS.controlOutline,
  },
  elapsed: { height: '100%', backgroundColor: VIDEO_COLORS.progress },
}));
