import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ textScale }) => ({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.gap,
    columnGap: SPACING.page,
  },
  column: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 340 * textScale,
    gap: SPACING.gap,
  },
}));
