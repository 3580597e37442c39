import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  digits: { alignSelf: 'flex-start' },
}));
