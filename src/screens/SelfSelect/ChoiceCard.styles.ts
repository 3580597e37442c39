import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors }) => ({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 0,
    padding: 5,
    borderWidth: 4,
    borderColor: colors.card,
  },
  addedCard: { borderColor: colors.action },
  picture: { aspectRatio: 1 },
  title: { paddingVertical: 10 },
  badge: {
    position: 'absolute',
    top: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: SPACING.tiny,
    borderRadius: 20,
    backgroundColor: colors.action,
  },
}));
