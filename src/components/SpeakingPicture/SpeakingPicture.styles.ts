import { PICTURE_COLORS } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  picture: { flex: 1 },
  badge: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 24,
    backgroundColor: PICTURE_COLORS.card,
  },
  playingBadge: { backgroundColor: PICTURE_COLORS.action },
}));
