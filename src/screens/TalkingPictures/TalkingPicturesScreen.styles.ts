import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  footer: { gap: SPACING.small },
  landscapeFooter: { flexDirection: 'row', gap: SPACING.gap },
  footerButton: { flexGrow: 1 },
}));
