import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TILE_COLORS } from '../../constants/tokens';
import { AppText } from '../AppText/AppText';
import { useStyles } from './Avatar.styles';

const BACKGROUND_COLORS = Object.values(TILE_COLORS);

/** The first letter of `name`, on a color that is always the same for that name. */
export function Avatar({
  name,
  size = 48,
}: {
  name: string;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  const characters = [...name];
  const checksum = characters.reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const backgroundColor =
    BACKGROUND_COLORS[checksum % BACKGROUND_COLORS.length];
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppText
        variant={size < 40 ? 'smallLabel' : 'largeLabel'}
        maxScale={1}
        style={styles.initial}
      >
        {characters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}
