import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  page: { flexGrow: 1, gap: SPACING.small },
  landscapePage: { flexDirection: 'row', gap: SPACING.page },
  column: { flexGrow: 1, flexBasis: 0 },
  wideColumn: { flexGrow: 3 },
  picture: { flexGrow: 1, minHeight: 130 },
  smallPicture: { minHeight: 96 },
  details: { justifyContent: 'center', gap: SPACING.small },
  words: { justifyContent: 'center', paddingVertical: SPACING.tiny },
}));
