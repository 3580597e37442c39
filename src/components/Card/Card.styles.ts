import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  card: {
    gap: SPACING.gap,
    padding: SPACING.card,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.card,
    boxShadow: `0 3px 12px ${colors.shadow}`,
  },
}));
