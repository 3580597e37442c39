import type { ReactNode } from 'react';
import { Image } from 'react-native';
import appIcon from '../../../assets/brand/app_icon.png';
import { convertToImageSource } from '../../services/media/mediaSources';

export function AppIcon({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={convertToImageSource(appIcon)}
      style={{ width: size, height: size }}
    />
  );
}
