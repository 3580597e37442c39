import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.page,
    paddingVertical: SPACING.page,
  },
  compactContainer: { gap: SPACING.gap, paddingVertical: 0 },
  texts: { width: '100%', maxWidth: 330, gap: SPACING.small },
  action: { maxWidth: '100%', paddingHorizontal: 24 },
}));
