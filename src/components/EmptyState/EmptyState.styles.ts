import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ audience }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.page,
    paddingVertical: SPACING.page,
  },
  compact: { gap: SPACING.gap, paddingVertical: 0 },
  horizontal: { flexDirection: 'row', gap: SPACING.page },
  details: { width: '100%', alignItems: 'center', gap: SPACING.page },
  sideDetails: { width: 'auto', flexShrink: 1, gap: SPACING.gap },
  texts: { maxWidth: audience === 'consumer' ? 330 : 440, gap: SPACING.small },
  action: { maxWidth: '100%', paddingHorizontal: 24 },
}));
