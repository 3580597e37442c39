import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  person: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.small,
    paddingRight: SPACING.card,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.tint,
  },
  name: { flex: 1 },
}));
