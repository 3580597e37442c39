import Eye from 'lucide-react-native/icons/eye';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import messagesIllustration from '../../../assets/illustrations/messages.png';
import { AttachmentSheet } from '../../components/AttachmentSheet/AttachmentSheet';
import { Banner } from '../../components/Banner/Banner';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectCanEdit,
  selectOwnMembership,
} from '../../redux/selectors/session';
import { ChatView } from './ChatView';
import { Composer } from './Composer';
import { sendMessageDraft, updateMessageDraft } from './messageDraft';
import { MessageRow } from './MessageRow';
import { MessageSheet } from './MessageSheet';
import { useStyles } from './MessageThread.styles';
import type { ThreadMessage } from './threadMessages';
import { useMessagePages } from './useMessagePages';
import { useReadTracking } from './useReadTracking';
import { useThreadMessages } from './useThreadMessages';

type MessageList = FlatList<ThreadMessage>;

export function MessageThread({ teamId }: { teamId: string }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const canEdit = useAppSelector(selectCanEdit);
  const profileId = useAppSelector(
    state => selectOwnMembership(state)?.profile_id ?? '',
  );
  const pages = useMessagePages(teamId);
  const messages = useThreadMessages({
    teamId,
    profileId,
    messages: pages.messages,
  });
  const firstUnreadId = useReadTracking(teamId);
  const listRef = useRef<MessageList>(null);
  const [isAttaching, setIsAttaching] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedMessage = messages.find(message => message._id === selectedId);

  function sendDraft(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    dispatch(sendMessageDraft(teamId));
  }

  // The sheets are outside ChatView, because GiftedChat's own SafeAreaProvider reports no insets.
  return (
    <>
      <ChatView
        messages={messages}
        messagesContainerRef={listRef as RefObject<MessageList>}
        pages={pages}
        user={{ _id: profileId }}
        renderMessage={rowProps => (
          <MessageRow
            {...rowProps}
            isFirstUnread={rowProps.currentMessage._id === firstUnreadId}
            onOpenOptions={() => setSelectedId(rowProps.currentMessage._id)}
          />
        )}
        emptyState={
          <EmptyState
            illustration={messagesIllustration}
            title="No messages yet"
            message={
              canEdit
                ? 'Share how the day went, a photo or a question. Every member of the team can read it.'
                : "The team's messages will show here."
            }
          />
        }
        toolbar={
          canEdit ? (
            <Composer
              onAttach={() => setIsAttaching(true)}
              onSend={sendDraft}
            />
          ) : (
            <View style={styles.readOnlyNotice}>
              <Banner
                tone="neutral"
                icon={Eye}
                message="As a viewer, you can read but not send."
              />
            </View>
          )
        }
      />
      {isAttaching && (
        <AttachmentSheet
          onAttach={attachment =>
            dispatch(updateMessageDraft(teamId, { attachment }))
          }
          onClose={() => setIsAttaching(false)}
        />
      )}
      {selectedMessage && (
        <MessageSheet
          message={selectedMessage}
          isOwn={selectedMessage.user._id === profileId}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
