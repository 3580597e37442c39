import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import { useMotion, useTransitionStyle } from '../../context/MotionContext';
import { ActivityTracker } from '../ActivityTracker/ActivityTracker';
import { AppText } from '../AppText/AppText';
import { ButtonRowContext } from '../ButtonRow/ButtonRow';
import { IconButton } from '../IconButton/IconButton';
import { Touchable } from '../Touchable/Touchable';
import { SheetHandle } from './SheetHandle';
import { DismissalContext, useDismissal } from './useDismissal';
import { useStyles } from './BottomSheet.styles';
import { refocusInput } from './refocusInput';
import { useOverflow } from './useOverflow';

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
  const motion = useMotion();
  const transitionStyle = useTransitionStyle();
  const { isClosing, dismissSheet } = useDismissal(onClose);
  const { isOverflowing, scrollViewProps } = useOverflow();
  const [dragDistance, setDragDistance] = useState(0);
  const bottomPadding = {
    paddingBottom: Math.max(insets.bottom, SPACING.card),
  };
  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={refocusInput}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={dismissSheet}
    >
      <ActivityTracker>
        <Animated.View
          entering={motion.fadeIn}
          style={[
            styles.backdrop,
            transitionStyle,
            isClosing && styles.closingBackdrop,
          ]}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + SPACING.page }]}
        >
          <Touchable
            aria-label="Close"
            aria-hidden={isOverflowing}
            tabIndex={isOverflowing ? -1 : 0}
            onPress={dismissSheet}
            style={styles.dismissArea}
          />
          <Animated.View entering={motion.slideIn} style={styles.frame}>
            <Animated.View
              onAccessibilityEscape={dismissSheet}
              style={[
                styles.sheet,
                dragDistance > 0
                  ? { transform: [{ translateY: dragDistance }] }
                  : transitionStyle,
                isClosing && styles.closingSheet,
              ]}
            >
              <SheetHandle onDrag={setDragDistance} onDismiss={dismissSheet} />
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                  styles.content,
                  !footer && bottomPadding,
                ]}
                {...scrollViewProps}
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
                  {/* A sheet of full height leaves too little backdrop to tap. */}
                  {isOverflowing && (
                    <IconButton
                      variant="plain"
                      icon={X}
                      label="Close"
                      onPress={dismissSheet}
                      style={styles.closeButton}
                    />
                  )}
                </View>
                {/* A button in a row can own this sheet. */}
                <ButtonRowContext value={false}>{children}</ButtonRowContext>
              </ScrollView>
              {footer && (
                <View
                  style={[
                    styles.footer,
                    isOverflowing && styles.dividedFooter,
                    bottomPadding,
                  ]}
                >
                  <DismissalContext value={dismissSheet}>
                    {footer}
                  </DismissalContext>
                </View>
              )}
            </Animated.View>
          </Animated.View>
        </KeyboardAvoidingView>
      </ActivityTracker>
    </Modal>
  );
}
