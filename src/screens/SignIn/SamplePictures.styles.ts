import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.page,
  },
  compactRow: { paddingVertical: 0 },
  frame: { padding: 7, borderRadius: 22 },
  left: { transform: [{ rotate: '-8deg' }] },
  center: { zIndex: 1, marginHorizontal: -18 },
  right: { transform: [{ rotate: '8deg' }] },
}));
