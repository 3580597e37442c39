import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    minHeight: 48,
    minWidth: 48,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 14,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Less padding fits more options in a row, and growth leaves no ragged edge.
  filling: { flexGrow: 1, paddingHorizontal: 6 },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
