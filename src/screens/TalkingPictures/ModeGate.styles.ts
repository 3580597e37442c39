import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -6 },
  corner: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
