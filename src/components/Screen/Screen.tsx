import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/tokens';
import { ContentLayoutContext } from '../../hooks/useContentLayout';
import { useStyles } from './Screen.styles';
import {
  PANE_PADDING,
  type ScreenWidth,
  SIDE_PANE_WIDTH,
  useScreenLayout,
} from './useScreenLayout';

// Keeps a field's error and the button below it above the keyboard.
const KEYBOARD_OFFSET = 110;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Supporting content beside the body, above the footer. It fits only when useScreenShape reports `isWide`. */
  sidePane?: ReactNode;
  /** With "custom", the child scrolls itself and applies useContentLayout's padding, as ScreenList does. */
  scrolling?: 'automatic' | 'custom';
  /** A wide screen shows more columns on a tablet. */
  width?: ScreenWidth;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  sidePane,
  scrolling = 'automatic',
  width = 'narrow',
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { page, body, bottomInset } = useScreenLayout({
    width,
    hasSidePane: Boolean(sidePane),
    hasFooter: Boolean(footer),
  });
  const footerPadding = Math.max(bottomInset, SPACING.gap);
  const { paddingLeft, paddingRight } = page.padding;
  const sidePadding = {
    paddingLeft: sidePane ? PANE_PADDING : paddingLeft,
    paddingRight,
  };
  const sideWidth = PANE_PADDING + SIDE_PANE_WIDTH + paddingRight;

  // The body and the footer have the same parents in both layouts, so a rotation keeps their state.
  return (
    <ContentLayoutContext value={body}>
      <View style={[styles.screen, { paddingTop: insets.top + SPACING.small }]}>
        {header && <View style={[page.padding, styles.header]}>{header}</View>}
        <View style={sidePane ? styles.panes : styles.body}>
          {scrolling === 'custom' ? (
            <View style={styles.body}>{children}</View>
          ) : (
            <KeyboardAwareScrollView
              // A keyboard must be able to scroll a page that has no control.
              tabIndex={0}
              bottomOffset={KEYBOARD_OFFSET}
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={[styles.content, body.padding]}
            >
              {children}
            </KeyboardAwareScrollView>
          )}
          <View style={sidePane ? { width: sideWidth } : undefined}>
            {sidePane && (
              <ScrollView
                tabIndex={0}
                style={styles.body}
                contentContainerStyle={[
                  styles.content,
                  page.padding,
                  sidePadding,
                ]}
              >
                {sidePane}
              </ScrollView>
            )}
            {footer && (
              <KeyboardStickyView
                enabled={scrolling === 'automatic'}
                offset={{ opened: footerPadding - SPACING.gap }}
                style={[
                  sidePadding,
                  styles.footer,
                  { paddingBottom: footerPadding },
                ]}
              >
                {footer}
              </KeyboardStickyView>
            )}
          </View>
        </View>
      </View>
    </ContentLayoutContext>
  );
}
