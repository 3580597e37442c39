import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

const BORDER_WIDTH = 2;

export const useStyles = createStylesHook(({ audience, colors, sizes }) => {
  const outlined = {
    paddingVertical: SPACING.small - BORDER_WIDTH,
    backgroundColor: colors.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.outline,
  };
  return {
    button: {
      minHeight: sizes.controlHeight,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.small,
      // Steps and Done must fit side by side on a 320-point screen.
      paddingHorizontal: audience === 'consumer' ? 10 : SPACING.card,
      paddingVertical: SPACING.small,
      borderRadius: sizes.controlRadius,
    },
    inRow: {
      flexGrow: 1,
      maxWidth: '100%',
      // A row stretches its buttons, so less padding only delays their stacking.
      ...(audience === 'caregiver' && { paddingHorizontal: SPACING.small }),
    },
    primary: { backgroundColor: colors.action },
    secondary: { backgroundColor: colors.tint },
    outline: outlined,
    danger: outlined,
    text: {
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      gap: SPACING.tiny,
      paddingHorizontal: 0,
    },
    label: { flexShrink: 1 },
  };
});
