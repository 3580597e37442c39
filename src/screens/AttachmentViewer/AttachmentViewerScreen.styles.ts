import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  content: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  status: { flex: 1, paddingHorizontal: SPACING.page },
}));
