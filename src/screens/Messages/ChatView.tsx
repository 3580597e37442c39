import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';
import {
  SafeAreaFrameContext,
  useSafeAreaFrame,
} from 'react-native-safe-area-context';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { Icon } from '../../components/Icon/Icon';
import { SPACING } from '../../constants/tokens';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useStyles } from './MessageThread.styles';
import { DayDivider } from './ThreadDividers';
import type { ThreadMessage } from './threadMessages';
import type { MessagePages } from './useMessagePages';

// A new message scrolls into view only when the reader is within this distance of the end.
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 120,
};

type GiftedChatProps = ComponentProps<typeof GiftedChat<ThreadMessage>>;

interface ChatViewProps extends Required<
  Pick<
    GiftedChatProps,
    'messages' | 'messagesContainerRef' | 'renderMessage' | 'user'
  >
> {
  pages: MessagePages;
  emptyState: ReactElement;
  toolbar: ReactNode;
}

/** GiftedChat in the app's style, laid out above the tab bar and the keyboard. */
export function ChatView({
  pages,
  emptyState,
  toolbar,
  ...chatProps
}: ChatViewProps): ReactNode {
  const styles = useStyles();
  const tabBarHeight = useBottomTabBarHeight();
  const { paddingLeft, paddingRight } = useContentLayout().padding;
  const frame = useSafeAreaFrame();
  const margins = { paddingLeft, paddingRight };
  const { error, hasEarlierMessages, isLoading, loadEarlierMessages } = pages;
  const isEmpty = chatProps.messages.length === 0 && !hasEarlierMessages;
  // GiftedChat's own SafeAreaProvider reports the thread's frame, but layouts depend on the window's.
  function provideFrame(children: ReactNode): ReactElement {
    return (
      <SafeAreaFrameContext value={frame}>{children}</SafeAreaFrameContext>
    );
  }

  return (
    <View style={[styles.thread, { paddingBottom: tabBarHeight }]}>
      <GiftedChat<ThreadMessage>
        {...chatProps}
        disableKeyboardProvider
        keyboardAvoidingViewProps={{
          automaticOffset: true,
          keyboardVerticalOffset: 0,
        }}
        isDayAnimationEnabled={false}
        renderDay={({ createdAt }) => (
          <DayDivider timestamp={Number(createdAt)} />
        )}
        renderInputToolbar={() => (
          <View style={margins}>{provideFrame(toolbar)}</View>
        )}
        renderTypingIndicator={() => null}
        listProps={{
          // An inverted list would show its empty state upside down.
          inverted: !isEmpty,
          ListEmptyComponent: isEmpty ? provideFrame(emptyState) : null,
          contentContainerStyle: [styles.list, margins],
          keyboardDismissMode: 'on-drag',
          maintainVisibleContentPosition: SCROLL_ANCHORING,
          onEndReachedThreshold: 1,
          windowSize: 7,
        }}
        loadEarlierMessagesProps={{
          isAvailable: hasEarlierMessages,
          isInfiniteScrollEnabled: !error,
          isLoading,
          onPress: loadEarlierMessages,
        }}
        renderLoadEarlier={() =>
          error && !isLoading ? (
            <ErrorBanner error={error} onRetry={loadEarlierMessages} />
          ) : (
            <Button
              variant="text"
              label="Earlier messages"
              isLoading={isLoading}
              onPress={loadEarlierMessages}
            />
          )
        }
        isScrollToBottomEnabled
        scrollToBottomStyle={{ right: paddingRight, bottom: SPACING.gap }}
        scrollToBottomContentStyle={styles.scrollButton}
        scrollToBottomComponent={() => (
          <View role="img" aria-label="Go to the latest message">
            <Icon icon={ChevronDown} />
          </View>
        )}
      />
    </View>
  );
}
