import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  input: {
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.gap,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.card,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.action,
    outlineWidth: 1,
    outlineColor: colors.action,
  },
  invalid: {
    borderColor: colors.danger,
    outlineWidth: 1,
    outlineColor: colors.danger,
  },
}));
