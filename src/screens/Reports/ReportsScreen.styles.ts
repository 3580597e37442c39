import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  content: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.small },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  rowCard: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
  rate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
}));
