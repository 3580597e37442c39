import { SPACING } from '../../constants/tokens';
import { createStylesHook } from '../../hooks/createStylesHook';

export const useStyles = createStylesHook(({ colors, textScale }) => ({
  container: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: 0,
    padding: 5,
    borderWidth: 4,
    borderColor: colors.card,
  },
  addedCard: { borderColor: colors.action },
  // Cards widen with the text scale, and the picture keeps its height.
  picture: { aspectRatio: textScale },
  title: { paddingTop: SPACING.card, paddingBottom: SPACING.small },
  // The badge straddles the picture's lower edge, where no face is.
  badge: {
    position: 'absolute',
    bottom: -SPACING.gap,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 20,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.action,
  },
}));
