import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText/AppText';
import { SpeakingPicture } from '../../components/SpeakingPicture/SpeakingPicture';
import type { TextVariant } from '../../constants/tokens';
import type { Task } from '../../domain/types';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useStyles } from './PageLayout.styles';

interface PageLayoutProps {
  picture: Pick<Task, 'image_ref' | 'category'>;
  text: string;
  textVariant: TextVariant;
  /** The text may not fit with the picture and `children`. It then follows them, so that only text scrolls out of view. */
  mayOverflow?: boolean;
  clipId: string;
  /** Covers the picture. */
  video?: ReactNode;
  onPressPicture(): void;
  children?: ReactNode;
}

/** The picture takes the space that the words and buttons leave: above them, or beside them in landscape. */
export function PageLayout({
  picture,
  text,
  textVariant,
  mayOverflow = false,
  clipId,
  video,
  onPressPicture,
  children,
}: PageLayoutProps): ReactNode {
  const styles = useStyles();
  const { height } = useSafeAreaFrame();
  const { isShort, isLandscape, isLandscapePhone } = useScreenShape();
  const hasSmallPicture = mayOverflow && isShort && !video;
  return (
    <View style={[styles.page, isLandscape && styles.landscapePage]}>
      <SpeakingPicture
        task={picture}
        label={text}
        clipId={clipId}
        style={[
          styles.picture,
          hasSmallPicture && styles.smallPicture,
          isLandscape && styles.column,
          // Long words scroll, but the picture and its speaker stay above the footer.
          isLandscapePhone && { maxHeight: height * 0.46 },
        ]}
        onPress={onPressPicture}
      >
        {video}
      </SpeakingPicture>
      <View
        style={[
          styles.details,
          isLandscape && styles.column,
          isLandscape && hasSmallPicture && styles.wideColumn,
        ]}
      >
        {mayOverflow && children}
        {/* The minimum height keeps the picture one size for most steps. */}
        <View style={[styles.words, { minHeight: height * 0.13 }]}>
          {/* The picture's label has these words. */}
          <AppText aria-hidden variant={textVariant} isCentered>
            {text}
          </AppText>
        </View>
        {!mayOverflow && children}
      </View>
    </View>
  );
}
