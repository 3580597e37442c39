import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({ area: { flex: 1 } }));
