import { PICTURE_COLORS } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  circle: { alignItems: 'center', justifyContent: 'center' },
  initial: { color: PICTURE_COLORS.text },
}));
