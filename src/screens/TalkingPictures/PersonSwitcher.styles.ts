import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  container: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  person: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    padding: SPACING.small,
    paddingRight: SPACING.card,
    borderRadius: 24,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  compactPerson: {
    flexShrink: 1,
    gap: SPACING.small,
    paddingRight: SPACING.small,
  },
  name: { flex: 1 },
}));
