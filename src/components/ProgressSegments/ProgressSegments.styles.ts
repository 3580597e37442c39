import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  bar: { height: 10, flexDirection: 'row', gap: 6 },
  segment: { flex: 1 },
  track: { borderRadius: 5, backgroundColor: colors.outline },
  done: { backgroundColor: colors.progress },
}));
