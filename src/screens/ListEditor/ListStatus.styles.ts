import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  container: {
    gap: SPACING.small,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
  },
  texts: { flexGrow: 1, flexBasis: 150, gap: SPACING.tiny },
}));
