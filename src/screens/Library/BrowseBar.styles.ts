import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  // Both buttons fit on one line at a width of 320.
  button: { minHeight: 48, paddingHorizontal: SPACING.small },
  categoryHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.card,
    borderRadius: sizes.controlRadius,
    backgroundColor: colors.tint,
  },
  categoryName: { flex: 1 },
}));
