import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.gap,
    borderRadius: 24,
  },
  texts: { flex: 1, gap: SPACING.tiny },
}));
