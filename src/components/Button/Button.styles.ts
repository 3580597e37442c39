import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => {
  const outlined = {
    backgroundColor: colors.card,
    borderWidth: 2,
    borderColor: colors.outline,
  };
  return {
    button: {
      minHeight: sizes.controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      paddingHorizontal: SPACING.card,
      paddingVertical: SPACING.small,
      borderRadius: sizes.controlRadius,
    },
    primary: { backgroundColor: colors.action },
    secondary: { backgroundColor: colors.tint },
    outline: outlined,
    danger: outlined,
    text: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      gap: SPACING.tiny,
      paddingHorizontal: SPACING.tiny,
    },
    label: { flexShrink: 1 },
  };
});
