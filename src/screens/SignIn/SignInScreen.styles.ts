import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  stack: { flexGrow: 1, gap: SPACING.gap },
  introduction: { gap: SPACING.small, marginBottom: SPACING.small },
  panes: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
  },
  pane: { width: '47%', maxWidth: 420, gap: SPACING.gap },
  spacer: { flexGrow: 1 },
}));
