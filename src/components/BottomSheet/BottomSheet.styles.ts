import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
  },
  closingBackdrop: { backgroundColor: 'transparent' },
  dismissArea: { position: 'absolute', inset: 0, outlineWidth: 0 },
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  frame: { width: '100%', maxWidth: 600, flexShrink: 1 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: colors.card,
    transform: [{ translateY: '0%' }],
  },
  closingSheet: { transform: [{ translateY: '100%' }], pointerEvents: 'none' },
  // The touch area extends over the title, and stays clear of the close button.
  handleArea: {
    zIndex: 1,
    height: 48,
    marginBottom: -30,
    marginHorizontal: 80,
  },
  handle: {
    width: 44,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingTop: 11,
    paddingBottom: SPACING.tiny,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { flex: 1 },
  closeButton: { alignSelf: 'flex-start', margin: -11 },
  footer: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.page,
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: 'transparent',
  },
  dividedFooter: { borderTopColor: colors.outline },
}));
