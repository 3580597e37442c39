import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({ container: { flex: 1 } }));
