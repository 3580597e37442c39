import { TILE_COLORS } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  tile: {
    alignSelf: 'center',
    marginVertical: 8,
    backgroundColor: TILE_COLORS.green,
  },
  image: { width: '100%', height: '100%' },
}));
