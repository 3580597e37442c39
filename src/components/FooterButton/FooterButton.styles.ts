import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  button: { width: '100%', maxWidth: 520, alignSelf: 'center' },
}));
