import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const AVATAR_SIZE = 32;
const TAIL_RADIUS = 6;

export const useStyles = createStylesHook(({ colors, sizes, textScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.small,
    marginTop: SPACING.tiny,
  },
  ownRow: { justifyContent: 'flex-end' },
  firstRow: { marginTop: SPACING.gap },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    flexShrink: 1,
    maxWidth: '84%',
    padding: SPACING.tiny,
    borderRadius: sizes.cardRadius,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
  receivedBubble: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: TAIL_RADIUS,
  },
  ownBubble: {
    backgroundColor: colors.tint,
    borderBottomRightRadius: TAIL_RADIUS,
  },
  failedBubble: { backgroundColor: colors.dangerTint },
  attachmentBubble: { width: 264 * textScale },
  section: { paddingHorizontal: 10, paddingTop: SPACING.tiny },
  nameAboveAttachment: { paddingBottom: 6 },
  status: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  // The touch target extends under the text, whose links stay on top. Its center must stay uncovered.
  statusUnderText: {
    zIndex: -1,
    marginTop: -20,
    marginBottom: -SPACING.tiny,
    paddingTop: 20,
  },
  failure: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    gap: SPACING.small,
    marginTop: 6,
  },
  failureCause: { textAlign: 'right' },
  failureButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.small,
  },
}));
