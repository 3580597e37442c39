import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ textScale }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: { flexGrow: 1, flexBasis: 150 * textScale, gap: 2 },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // In a half-width tile on a phone, the trend always wraps below the value.
  value: { minWidth: 90 },
}));
