import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  container: {
    overflow: 'hidden',
    borderRadius: sizes.controlRadius,
    backgroundColor: colors.neutralTint,
  },
  picture: { width: '100%', aspectRatio: 4 / 3, justifyContent: 'center' },
  image: { width: '100%', height: '100%' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.small,
  },
  tile: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
    backgroundColor: colors.action,
  },
  texts: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 4,
    backgroundColor: colors.progress,
  },
}));
