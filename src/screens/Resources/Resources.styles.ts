import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  listHeader: { gap: SPACING.gap },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  search: { flex: 1 },
  optionsButton: { marginRight: -SPACING.small },
}));
