import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import { ActivityTracker } from '../ActivityTracker/ActivityTracker';
import { AppText } from '../AppText/AppText';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './BottomSheet.styles';

const ANIMATION_DURATION_MS = 220;

interface BottomSheetProps {
  title: string;
  /** A picture before the title. */
  leading?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  isTitleCentered?: boolean;
  onClose(): void;
  children?: ReactNode;
}

/** The sheet is open while it is mounted. A sheet that opens on top of another must be its child. */
export function BottomSheet({
  title,
  leading,
  footer,
  isTitleCentered,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ActivityTracker>
        <Animated.View
          entering={FadeIn.duration(ANIMATION_DURATION_MS)}
          style={styles.backdrop}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.page }]}
        >
          <Touchable
            aria-label="Close"
            onPress={onClose}
            style={styles.dismissArea}
          />
          <Animated.View
            entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              { paddingBottom: Math.max(insets.bottom, SPACING.card) },
            ]}
          >
            <View style={styles.handle} />
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <View style={styles.header}>
                {leading}
                <AppText
                  role="heading"
                  variant="section"
                  isCentered={isTitleCentered}
                  style={styles.title}
                >
                  {title}
                </AppText>
              </View>
              {children}
            </ScrollView>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </ActivityTracker>
    </Modal>
  );
}
