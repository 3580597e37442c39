import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, textScale }) => ({
  card: {
    width: '90%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.card,
    paddingHorizontal: SPACING.card,
    borderRadius: 16,
    backgroundColor: colors.text,
    boxShadow: `0 8px 20px ${colors.strongShadow}`,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 0,
    flexBasis: 110 * textScale,
    paddingVertical: SPACING.card,
  },
  actions: {
    flexDirection: 'row',
    gap: SPACING.card * textScale,
    paddingBottom: SPACING.small * (textScale - 1),
  },
  action: {
    minWidth: 48,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
