import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  card: {
    width: '90%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    borderRadius: 16,
    backgroundColor: colors.text,
    boxShadow: `0 8px 20px ${colors.strongShadow}`,
  },
  message: { flex: 1, paddingVertical: SPACING.card },
  action: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
