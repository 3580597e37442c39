import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: SPACING.small },
  title: { marginTop: SPACING.small, paddingHorizontal: SPACING.tiny },
  card: { gap: 0, paddingVertical: SPACING.tiny },
  row: { gap: SPACING.small, paddingVertical: 10 },
  dividedRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outline,
  },
}));
