import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.small,
    columnGap: SPACING.page,
  },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 340, gap: SPACING.small },
}));
