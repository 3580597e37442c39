import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  // The list adds its gap after the header even when that is empty.
  listHeader: { marginBottom: -SPACING.small },
  date: { paddingTop: SPACING.tiny, paddingBottom: SPACING.small },
  gridRow: { flexDirection: 'row', gap: SPACING.gap },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.gap,
  },
  texts: { flex: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.tiny,
    paddingTop: SPACING.tiny,
  },
  removeButton: { marginHorizontal: -SPACING.small },
}));
