import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  body: { flex: 1 },
  content: { paddingTop: SPACING.small },
  // The list clips its content, so it extends past the cards' shadows.
  stepList: { margin: -SPACING.gap, marginTop: -SPACING.tiny, flexGrow: 0 },
  stepListContent: { paddingHorizontal: SPACING.gap, paddingTop: SPACING.tiny },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  deleteButton: { marginTop: SPACING.gap },
  pictureRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
  },
  picture: { flexGrow: 2, flexBasis: 72, maxWidth: 120, height: 112 },
  pictureButtons: { flexGrow: 1, maxWidth: '100%', gap: SPACING.small },
  pictureCard: { flexGrow: 1, padding: 0 },
  pictureOption: { flexGrow: 1, gap: SPACING.tiny, padding: SPACING.small },
  pictureTile: { aspectRatio: 1, borderRadius: 14 },
}));
