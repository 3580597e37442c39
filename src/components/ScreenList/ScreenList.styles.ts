import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  content: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.small },
  row: { flexDirection: 'row', gap: SPACING.gap },
  wrappingRow: { flexWrap: 'wrap' },
}));
