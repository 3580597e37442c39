import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.small,
    paddingRight: SPACING.card,
    borderWidth: 4,
    borderColor: colors.danger,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  compactNotice: {
    flexGrow: 0,
    gap: SPACING.tiny,
    paddingRight: SPACING.small,
  },
  texts: { flex: 1 },
}));
