import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  texts: { flex: 1, gap: 2 },
}));
