import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ sizes }) => ({
  container: { gap: SPACING.gap },
  singleRow: { flexDirection: 'row', alignItems: 'center', gap: 28 },
  rowCell: { flex: 1 },
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  compactHeader: { gap: SPACING.small },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flexShrink: 1 },
}));
