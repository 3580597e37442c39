import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  codeCard: {
    alignItems: 'center',
    paddingVertical: 32,
    backgroundColor: colors.tint,
  },
  code: { letterSpacing: 3 },
  countdown: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  countdownText: { flexShrink: 1 },
}));
