import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    opacity: 0.8,
    backgroundColor: colors.page,
  },
  card: {
    padding: SPACING.gap,
    borderRadius: 44,
    boxShadow: `0 8px 28px ${colors.strongShadow}`,
  },
  badge: {
    position: 'absolute',
    right: -18,
    bottom: -4,
    padding: SPACING.gap,
    borderRadius: 36,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.action,
  },
}));
