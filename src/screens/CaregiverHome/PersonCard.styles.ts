import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  pictures: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  texts: { flex: 1 },
}));
