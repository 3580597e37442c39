import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: SPACING.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48 },
}));
