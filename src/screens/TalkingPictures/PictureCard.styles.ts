import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  card: { flexGrow: 1, gap: 0, padding: SPACING.gap },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingHorizontal: 6,
    paddingVertical: SPACING.gap,
  },
  title: { flexShrink: 1 },
  overdueRing: {
    position: 'absolute',
    inset: -5,
    borderWidth: 5,
    borderColor: colors.danger,
    borderRadius: sizes.cardRadius + 5,
    pointerEvents: 'box-none',
  },
  bell: {
    position: 'absolute',
    top: -10,
    right: -10,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.danger,
  },
}));
