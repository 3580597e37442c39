import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ sizes }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: sizes.controlRadius,
  },
  drawing: { position: 'absolute', width: '86%', height: '86%' },
  photo: { position: 'absolute', width: '100%', height: '100%' },
}));
