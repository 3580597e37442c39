import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 52,
    padding: 3,
    borderRadius: 16,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.action },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: colors.card,
    transform: [{ translateX: 0 }],
  },
  activeThumb: { transform: [{ translateX: 20 }] },
}));
