import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
}));
