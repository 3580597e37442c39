import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({ clock: { flex: 1 } }));
