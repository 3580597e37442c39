import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: { gap: SPACING.small, padding: SPACING.small },
}));
