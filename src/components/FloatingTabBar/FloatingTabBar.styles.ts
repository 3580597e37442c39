import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, isDark }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: 14,
    pointerEvents: 'box-none',
  },
  // Hides the content that scrolls below the bar. The shadow fades its top edge.
  backdrop: {
    position: 'absolute',
    top: 30,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.page,
    boxShadow: `0 0 16px 16px ${colors.page}`,
  },
  bar: {
    width: '100%',
    maxWidth: 520,
    height: 70,
    flexDirection: 'row',
    paddingHorizontal: SPACING.small,
    borderRadius: 35,
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    boxShadow: `0 8px 20px ${colors.strongShadow}`,
  },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: {
    width: 50,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  focusedIcon: { backgroundColor: colors.tint },
  badge: {
    position: 'absolute',
    top: -3,
    left: 29,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 9,
    backgroundColor: colors.danger,
  },
}));
