import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  date: { paddingTop: SPACING.tiny, paddingBottom: SPACING.small },
}));
