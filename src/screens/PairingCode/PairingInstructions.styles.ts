import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  codeCard: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    paddingVertical: 32,
    backgroundColor: colors.tint,
  },
  code: { letterSpacing: 3 },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  countdownText: { flexShrink: 1 },
}));
