import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: { flexDirection: 'row', gap: 0, padding: 0, marginBottom: SPACING.gap },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.gap,
  },
  contentWithHandle: { paddingRight: 0 },
  texts: { flex: 1, gap: SPACING.tiny },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
}));
