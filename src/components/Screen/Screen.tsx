import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, useContext, useMemo } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import { ContentLayoutContext } from '../../hooks/useContentLayout';
import { FooterFade } from './FooterFade';
import { useStyles } from './Screen.styles';

const MAX_CONTENT_WIDTHS = { narrow: 600, wide: 1120 };
// Keeps a field's error and the button below it above the keyboard.
const KEYBOARD_OFFSET = 110;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** With "custom", the child scrolls itself and applies useContentLayout's padding, as ScreenList does. */
  scrolling?: 'automatic' | 'custom';
  /** A wide screen shows more columns on a tablet. */
  width?: keyof typeof MAX_CONTENT_WIDTHS;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scrolling = 'automatic',
  width = 'narrow',
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frameWidth = useSafeAreaFrame().width;
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const paddingBottom = footer ? SPACING.gap : bottomInset + SPACING.page;
  const footerPadding = Math.max(bottomInset, SPACING.gap);

  const layout = useMemo(() => {
    const safeWidth = frameWidth - insets.left - insets.right;
    const contentWidth = Math.min(
      safeWidth - 2 * SPACING.page,
      MAX_CONTENT_WIDTHS[width],
    );
    const margin = (safeWidth - contentWidth) / 2;
    return {
      width: contentWidth,
      padding: {
        paddingLeft: insets.left + margin,
        paddingRight: insets.right + margin,
        paddingBottom,
      },
    };
  }, [frameWidth, insets.left, insets.right, paddingBottom, width]);

  return (
    <ContentLayoutContext value={layout}>
      <View style={[styles.screen, { paddingTop: insets.top + SPACING.small }]}>
        {header && (
          <View style={[layout.padding, styles.header]}>{header}</View>
        )}
        {scrolling === 'custom' ? (
          <View style={styles.body}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            // A keyboard must be able to scroll a page that has no control.
            tabIndex={0}
            bottomOffset={KEYBOARD_OFFSET}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={[styles.content, layout.padding]}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {footer && (
          <KeyboardStickyView
            enabled={scrolling === 'automatic'}
            offset={{ opened: footerPadding - SPACING.gap }}
            style={[
              layout.padding,
              styles.footer,
              { paddingBottom: footerPadding },
            ]}
          >
            <FooterFade />
            {footer}
          </KeyboardStickyView>
        )}
      </View>
    </ContentLayoutContext>
  );
}
