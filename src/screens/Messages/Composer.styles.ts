import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  composer: {
    gap: 0,
    marginBottom: SPACING.small,
    padding: SPACING.tiny,
    borderRadius: 28,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger },
  attachment: { padding: SPACING.small },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingLeft: 0,
    paddingRight: SPACING.small,
    paddingTop: 14,
    paddingBottom: 14,
  },
  // Keeps the send button above the tab bar when the draft has an attachment.
  landscapeInput: { maxHeight: 80 },
  error: { paddingHorizontal: SPACING.card, paddingVertical: SPACING.small },
}));
