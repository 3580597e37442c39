import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MessageProps } from 'react-native-gifted-chat';
import { AppText } from '../../components/AppText/AppText';
import { AttachmentView } from '../../components/AttachmentView/AttachmentView';
import { Avatar } from '../../components/Avatar/Avatar';
import { LinkedText } from '../../components/LinkedText/LinkedText';
import { Touchable } from '../../components/Touchable/Touchable';
import { MessageFailure } from './MessageFailure';
import { AVATAR_SIZE, useStyles } from './MessageRow.styles';
import { MessageStatus } from './MessageStatus';
import { UnreadDivider } from './ThreadDividers';
import { isSameGroup, type ThreadMessage } from './threadMessages';

interface MessageRowProps extends MessageProps<ThreadMessage> {
  isFirstUnread: boolean;
  onOpenOptions(): void;
}

export function MessageRow({
  currentMessage: message,
  previousMessage,
  nextMessage,
  position,
  isFirstUnread,
  onOpenOptions,
}: MessageRowProps): ReactNode {
  const styles = useStyles();
  const { attachment, failure, text, user } = message;
  const isOwn = position === 'right';
  const startsGroup = isFirstUnread || !isSameGroup(message, previousMessage);
  return (
    <>
      {isFirstUnread && <UnreadDivider />}
      <View
        style={[
          styles.row,
          isOwn && styles.ownRow,
          startsGroup && styles.firstRow,
        ]}
      >
        {!isOwn && (
          <View style={styles.avatar}>
            {!isSameGroup(message, nextMessage) && (
              <Avatar name={user.name} size={AVATAR_SIZE} />
            )}
          </View>
        )}
        <Touchable
          // The links, the attachment and the status inside are separate accessibility elements.
          role="none"
          accessible={false}
          tabIndex={-1}
          onPress={onOpenOptions}
          onLongPress={onOpenOptions}
          style={[
            styles.bubble,
            isOwn ? styles.ownBubble : styles.receivedBubble,
            attachment && styles.attachmentBubble,
            failure && styles.failedBubble,
          ]}
        >
          {!isOwn && startsGroup && (
            <AppText
              variant="smallLabel"
              color="action"
              numberOfLines={1}
              style={[styles.section, attachment && styles.nameAboveAttachment]}
            >
              {user.name}
            </AppText>
          )}
          {attachment && (
            <AttachmentView
              attachment={attachment}
              onLongPress={onOpenOptions}
            />
          )}
          {text !== '' && (
            <View style={styles.section}>
              <LinkedText text={text} linkColor={isOwn ? 'onTint' : 'action'} />
            </View>
          )}
          <MessageStatus
            message={message}
            isOwn={isOwn}
            onPress={onOpenOptions}
          />
        </Touchable>
      </View>
      {failure && <MessageFailure failure={failure} />}
    </>
  );
}
