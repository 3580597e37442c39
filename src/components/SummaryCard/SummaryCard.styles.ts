import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.page,
    borderRadius: 24,
    backgroundColor: colors.tint,
  },
  shortCard: { paddingVertical: SPACING.gap },
  texts: { flex: 1, gap: SPACING.tiny },
}));
