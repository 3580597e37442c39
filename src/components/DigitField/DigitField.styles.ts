import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  row: { justifyContent: 'center', gap: SPACING.small },
  // The input lies over the cells, which draw its digits.
  input: { color: 'transparent' },
  cell: {
    width: 60,
    height: 66,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  focused: { borderWidth: 2, borderColor: colors.action },
  disabled: {
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.neutralTint,
  },
}));
