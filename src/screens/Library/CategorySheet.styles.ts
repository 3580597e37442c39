import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ textScale }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.card,
    marginHorizontal: -SPACING.tiny,
  },
  category: {
    width: textScale > 1 ? '50%' : '33.33%',
    paddingHorizontal: SPACING.tiny,
  },
  wideCategory: { width: '25%' },
  picture: { aspectRatio: 1.25, marginBottom: 6 },
}));
