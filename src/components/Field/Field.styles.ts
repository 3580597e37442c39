import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({ field: { gap: 6 } }));
