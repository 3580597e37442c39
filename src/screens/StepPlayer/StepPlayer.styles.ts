import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  titles: { flex: 1 },
  picture: { flexGrow: 1, minHeight: 160, maxHeight: 340 },
  words: { paddingVertical: SPACING.small },
}));
