import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
}));
