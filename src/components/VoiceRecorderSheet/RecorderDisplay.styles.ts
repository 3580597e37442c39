import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  panel: {
    alignItems: 'center',
    gap: SPACING.small,
    padding: SPACING.card,
    borderRadius: sizes.cardRadius,
    backgroundColor: colors.page,
  },
  controls: {
    minHeight: sizes.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  meter: {
    height: sizes.controlHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  bar: {
    width: 4,
    minHeight: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
  },
  activeBar: { backgroundColor: colors.progress },
}));
