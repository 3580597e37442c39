import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(() => ({
  card: { flexGrow: 1, gap: 0, padding: SPACING.small },
  content: { flexGrow: 1, gap: SPACING.small },
  picture: { aspectRatio: 1.25, borderRadius: 14 },
  title: { paddingHorizontal: 6 },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  stepCount: { flex: 1 },
  badge: { position: 'absolute', top: 14, left: 14, pointerEvents: 'none' },
}));
