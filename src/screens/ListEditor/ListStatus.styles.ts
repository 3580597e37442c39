import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  container: {
    gap: SPACING.small,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.gap,
  },
}));
