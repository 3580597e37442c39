import type { ReactNode } from 'react';
import { Image } from 'react-native';
import type { Step } from '../../domain/types';
import { useMediaSource } from '../../hooks/useMedia';
import { convertToImageSource } from '../../services/media/mediaSources';
import { useStyles } from './StepPreloader.styles';

/** Downloads a step's files and keeps them while the player is open. The next step's picture is also decoded. */
export function StepPreloader({
  step,
  isNext,
}: {
  step: Step;
  isNext: boolean;
}): ReactNode {
  const styles = useStyles();
  const imageSource = useMediaSource(step.image_ref);
  useMediaSource(step.audio_ref);
  useMediaSource(step.video_ref);
  return (
    isNext &&
    imageSource !== undefined && (
      <Image
        aria-hidden
        source={convertToImageSource(imageSource)}
        style={styles.image}
      />
    )
  );
}
