import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touchTarget / 2,
  },
  primary: { backgroundColor: colors.action },
  raised: {
    backgroundColor: colors.card,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  tinted: { backgroundColor: colors.tint },
  plain: {},
}));
