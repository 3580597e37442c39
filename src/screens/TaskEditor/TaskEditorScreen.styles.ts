import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  body: { flex: 1 },
  section: { gap: SPACING.gap, paddingVertical: SPACING.small },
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
