import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: { flexGrow: 1, justifyContent: 'center' },
}));
