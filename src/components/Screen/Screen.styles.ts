import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { gap: SPACING.gap, paddingBottom: SPACING.small },
  body: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.small },
  footer: {
    gap: SPACING.small,
    paddingTop: SPACING.small,
    backgroundColor: colors.page,
  },
  fade: {
    position: 'absolute',
    top: -SPACING.gap,
    left: 0,
    right: 0,
    height: SPACING.gap,
    pointerEvents: 'none',
  },
}));
