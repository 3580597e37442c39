import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  ring: {
    position: 'absolute',
    inset: -5,
    zIndex: 1,
    borderWidth: 5,
    borderColor: colors.danger,
    borderRadius: sizes.cardRadius + 5,
    pointerEvents: 'box-none',
  },
  hidden: { opacity: 0, pointerEvents: 'none' },
  badge: {
    position: 'absolute',
    top: -10,
    right: -10,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 28,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.danger,
  },
}));
