import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompact } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import type { MediaSource } from '../../platform/adapters';
import { AppText } from '../AppText/AppText';
import { Illustration } from '../Illustration/Illustration';
import { Button, type ButtonProps } from '../Button/Button';
import { useStyles } from './EmptyState.styles';

const COMPACT_ILLUSTRATION_SIZE = 72;

interface EmptyStateProps {
  illustration: MediaSource;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const isConsumer = useTheme().audience === 'consumer';
  const frame = useSafeAreaFrame();
  const { isShort, isLandscapePhone } = useScreenShape();
  // Keeps the action above the tab bar.
  const isCompact = useIsCompact() && !isConsumer;
  return (
    <View
      style={[
        styles.container,
        (isShort || isCompact) && styles.compact,
        isLandscapePhone && styles.horizontal,
      ]}
    >
      <Illustration
        source={illustration}
        size={
          isCompact
            ? COMPACT_ILLUSTRATION_SIZE
            : Math.min(frame.height * (isConsumer ? 0.28 : 0.18), 250)
        }
      />
      <View style={[styles.details, isLandscapePhone && styles.sideDetails]}>
        <View style={styles.texts}>
          <AppText
            role="heading"
            variant={isConsumer ? 'step' : 'section'}
            isCentered
          >
            {title}
          </AppText>
          {message && (
            <AppText
              variant={isConsumer ? 'largeBody' : 'body'}
              color="mutedText"
              isCentered
            >
              {message}
            </AppText>
          )}
        </View>
        {action && <Button style={styles.action} {...action} />}
      </View>
    </View>
  );
}
