import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import type { MediaSource } from '../../platform/adapters';
import { convertToImageSource } from '../../services/media/mediaSources';
import { useStyles } from './Illustration.styles';

/** A decorative picture from assets/illustrations on a green tile. */
export function Illustration({
  source,
  size,
}: {
  source: MediaSource;
  size: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          padding: size * 0.1,
          borderRadius: size * 0.25,
        },
      ]}
    >
      <Image
        source={convertToImageSource(source)}
        resizeMode="contain"
        style={styles.image}
      />
    </View>
  );
}
