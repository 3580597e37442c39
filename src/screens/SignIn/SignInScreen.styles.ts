import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  tagline: { marginBottom: SPACING.small },
  spacer: { flexGrow: 1 },
}));
