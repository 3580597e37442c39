import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  // Seven touch targets fit a 360-point phone only by extending into the margins.
  singleRow: {
    maxWidth: 366,
    marginHorizontal: -SPACING.small,
    justifyContent: 'center',
  },
  target: {
    flexGrow: 1,
    width: 48,
    maxWidth: 51,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  selectedDay: { borderColor: colors.action, backgroundColor: colors.action },
}));
