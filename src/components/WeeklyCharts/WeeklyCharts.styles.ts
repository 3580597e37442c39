import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  charts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  card: { gap: SPACING.tiny },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
}));
