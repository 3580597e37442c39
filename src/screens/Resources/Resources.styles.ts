import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ textScale }) => ({
  card: { flexGrow: 1 },
  listHeader: { gap: SPACING.gap },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  search: { flex: 1 },
  // Separates the links of adjacent lines.
  note: { lineHeight: 22 * textScale + SPACING.small },
  optionsButton: { marginRight: -SPACING.small },
}));
