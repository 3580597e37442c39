import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, gap: SPACING.tiny, paddingBottom: SPACING.page },
}));
