import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({ picture: { height: 180 } }));
