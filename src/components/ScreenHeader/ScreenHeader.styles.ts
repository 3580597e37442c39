import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ sizes }) => ({
  container: { gap: SPACING.gap },
  // Lies between the titles and the buttons without a new parent, so a rotation keeps its state.
  inlineToolbar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 250,
    right: 136,
    justifyContent: 'center',
  },
  titlesBesideToolbar: { maxWidth: 170, marginRight: 'auto' },
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
  },
  compactHeader: { gap: SPACING.small },
  titles: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  title: { flexShrink: 1 },
}));
