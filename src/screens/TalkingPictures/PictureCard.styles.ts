import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ sizes }) => ({
  card: { flexGrow: 1, gap: 0, padding: SPACING.gap },
  horizontalCard: { flexDirection: 'row', gap: SPACING.gap },
  sidePicture: { width: '34%', minHeight: 140 },
  sideDetails: { flex: 1 },
  details: { flexGrow: 1 },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
    paddingHorizontal: 6,
    paddingVertical: SPACING.gap,
  },
  besideBell: { paddingRight: 40 },
  title: { flexShrink: 1 },
}));
