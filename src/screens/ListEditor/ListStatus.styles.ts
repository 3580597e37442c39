import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ textScale }) => ({
  container: {
    gap: SPACING.small,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.small,
  },
  texts: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150 * textScale,
    gap: SPACING.tiny,
  },
}));
