import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { ListRow } from '../../components/ListRow/ListRow';
import { ShareRows } from '../../components/ShareRows/ShareRows';
import { useTeam } from '../../context/TeamContext';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { deleteMessage } from '../../redux/thunks/messages';
import type { ThreadMessage } from './threadMessages';

interface MessageSheetProps {
  message: ThreadMessage;
  isOwn: boolean;
  onClose(): void;
}

export function MessageSheet({
  message,
  isOwn,
  onClose,
}: MessageSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const team = useTeam();
  const canEdit = useAppSelector(selectCanEdit);
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    onClose();
    dispatch(deleteMessage({ id: message._id, team_id: team.id }));
  }

  return (
    <BottomSheet
      title={isOwn ? 'Your message' : `From ${message.user.name}`}
      onClose={onClose}
    >
      {message.text !== '' && (
        <AppText color="mutedText" selectable>
          {message.text}
        </AppText>
      )}
      <ShareRows
        text={message.text}
        attachment={message.attachment}
        onShared={onClose}
      />
      {isOwn && canEdit && !message.failure && (
        <ListRow
          icon={Trash}
          title="Delete message"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Delete this message?"
          message="It will be removed for everyone in the team."
          confirmLabel="Delete"
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
}
