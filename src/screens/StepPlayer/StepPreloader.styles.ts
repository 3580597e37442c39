import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  image: {
    position: 'absolute',
    top: -400,
    width: 340,
    height: 340,
    opacity: 0,
  },
}));
