import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { ListRow } from '../../components/ListRow/ListRow';
import { ShareRows } from '../../components/ShareRows/ShareRows';
import { buildDelete } from '../../domain/changes';
import type { Resource } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCanEdit } from '../../redux/selectors/session';
import { enqueueChanges } from '../../redux/thunks/changes';

interface ResourceSheetProps {
  resource: Resource;
  onClose(): void;
}

export function ResourceSheet({
  resource,
  onClose,
}: ResourceSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const canEdit = useAppSelector(selectCanEdit);
  const [isConfirming, setIsConfirming] = useState(false);

  function openEditor(): void {
    onClose();
    navigation.navigate('ResourceEditor', { resourceId: resource.id });
  }

  function deleteResource(): void {
    onClose();
    dispatch(enqueueChanges([buildDelete('resources', resource)]));
  }

  return (
    <BottomSheet title={resource.title} onClose={onClose}>
      {canEdit && <ListRow icon={Pencil} title="Edit" onPress={openEditor} />}
      <ShareRows
        text={`${resource.title}\n${resource.note}`.trim()}
        attachment={resource.file}
        onShared={onClose}
      />
      {canEdit && (
        <ListRow
          icon={Trash}
          title="Delete resource"
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={`Delete “${resource.title}”?`}
          message="Nobody in the team will have it any more."
          confirmLabel="Delete"
          onConfirm={deleteResource}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </BottomSheet>
  );
}
