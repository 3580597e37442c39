import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  compactHeader: { gap: SPACING.small },
  titles: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flexShrink: 1 },
}));
