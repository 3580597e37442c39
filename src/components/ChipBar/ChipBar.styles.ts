import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  bar: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.page },
  content: { gap: SPACING.small, paddingHorizontal: SPACING.page },
}));
