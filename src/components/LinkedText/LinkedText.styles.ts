import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  link: { textDecorationLine: 'underline' },
}));
