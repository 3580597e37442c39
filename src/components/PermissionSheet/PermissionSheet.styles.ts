import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  iconTile: {
    width: sizes.controlHeight,
    height: sizes.controlHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.controlRadius,
    backgroundColor: colors.warningTint,
  },
}));
