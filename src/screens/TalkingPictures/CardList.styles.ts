import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  content: { gap: SPACING.card, paddingTop: SPACING.gap },
  footer: { gap: SPACING.gap },
}));
