import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  button: { minHeight: sizes.touchTarget },
  categoryHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    borderRadius: sizes.controlRadius,
    backgroundColor: colors.tint,
  },
  categoryName: { flex: 1 },
}));
