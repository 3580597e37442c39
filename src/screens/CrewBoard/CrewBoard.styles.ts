import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const MIN_CARD_WIDTH = 320;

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
  itemGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    marginHorizontal: -SPACING.tiny,
  },
  itemCell: { paddingHorizontal: SPACING.tiny },
  // The outline separates a row's checkbox from the picture in the next column.
  outlinedItem: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.small,
    borderWidth: 1,
    borderRadius: 16,
    borderColor: colors.outline,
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
