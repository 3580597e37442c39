import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { formatTime } from '../../domain/formatting';
import { getLocalDateTime } from '../../domain/time';
import { useAppSelector } from '../../redux/hooks';
import { useStyles } from './MessageRow.styles';
import type { ThreadMessage } from './threadMessages';

interface MessageStatusProps {
  message: ThreadMessage;
  isOwn: boolean;
  onPress(): void;
}

function getStatus(
  message: ThreadMessage,
  time: string,
): { icon: LucideIcon; label: string } {
  if (message.failure) {
    return { icon: CircleAlert, label: 'Not sent' };
  }
  return message.pending
    ? { icon: Clock, label: 'Waiting' }
    : { icon: Check, label: `Sent ${time}` };
}

/** The last line of a bubble. It opens the message's options for a screen reader or a keyboard. */
export function MessageStatus({
  message,
  isOwn,
  onPress,
}: MessageStatusProps): ReactNode {
  const styles = useStyles();
  const timeZone = useAppSelector(state => state.runtime.timeZone);
  const time = formatTime(getLocalDateTime(message.createdAt, timeZone).time);
  const status = isOwn ? getStatus(message, time) : undefined;
  const label = status?.label ?? time;
  return (
    <Touchable
      aria-label={`${isOwn ? 'You' : message.user.name}, ${label}, options`}
      onPress={onPress}
      style={[styles.status, message.text !== '' && styles.statusUnderText]}
    >
      {status && <Icon icon={status.icon} color="mutedText" size={13} />}
      <AppText variant="tab" color="mutedText">
        {label}
      </AppText>
    </Touchable>
  );
}
