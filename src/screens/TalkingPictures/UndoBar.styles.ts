import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.small,
    padding: SPACING.small,
    borderRadius: 24,
    backgroundColor: colors.tint,
  },
  message: { flexGrow: 1 },
}));
