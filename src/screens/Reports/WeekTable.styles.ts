import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const ICON_SIZE = 15;

export const useStyles = createStylesHook(({ colors }) => ({
  table: { gap: 0, paddingVertical: SPACING.tiny },
  header: {
    flexDirection: 'row',
    paddingVertical: SPACING.gap,
    paddingRight: ICON_SIZE,
  },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.outline },
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stack: { flex: 1 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  week: { flex: 23 },
  completion_percent: { flex: 31 },
  average_prompts: { flex: 25 },
  on_time_percent: { flex: 22 },
}));
