import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  header: { gap: SPACING.gap, paddingBottom: SPACING.small },
  body: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, gap: SPACING.gap, paddingTop: SPACING.small },
  footer: {
    gap: SPACING.small,
    paddingTop: SPACING.small,
    backgroundColor: colors.page,
    // Fades the content that scrolls under the footer into the page color.
    boxShadow: `0 -6px 6px ${colors.page}`,
  },
}));
