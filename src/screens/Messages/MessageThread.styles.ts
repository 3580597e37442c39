import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, sizes }) => ({
  thread: { flex: 1 },
  list: { flexGrow: 1, paddingVertical: SPACING.gap },
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    marginTop: SPACING.card,
  },
  line: { flex: 1, height: 1, backgroundColor: colors.action },
  readOnlyNotice: { marginBottom: SPACING.small },
  scrollButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
