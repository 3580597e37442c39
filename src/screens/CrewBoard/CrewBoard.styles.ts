import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  listHeader: { gap: SPACING.gap },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
  },
  card: { gap: SPACING.small, paddingVertical: 10 },
  cardHeader: { minHeight: 48, justifyContent: 'center', gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1 },
  items: {
    gap: 6,
    paddingTop: SPACING.tiny,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  groupHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  actions: { paddingVertical: 6 },
  selectionBar: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    padding: SPACING.small,
    paddingLeft: SPACING.tiny,
    marginBottom: SPACING.small,
    boxShadow: `0 0 20px ${colors.strongShadow}`,
  },
  selectionButtons: { flex: 1 },
}));
