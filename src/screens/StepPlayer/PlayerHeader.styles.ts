import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1 },
}));
