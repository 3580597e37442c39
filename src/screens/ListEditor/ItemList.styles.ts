import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  content: { flexGrow: 1 },
  withoutHeader: { paddingTop: SPACING.small },
}));
