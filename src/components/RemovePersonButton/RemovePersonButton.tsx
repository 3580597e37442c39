import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectCanManagePeople } from '../../redux/selectors/session';
import { deleteConsumer } from '../../redux/thunks/consumers';
import { Button } from '../Button/Button';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';
import { showToast } from '../ToastHost/showToast';

/** Removes the person in ConsumerContext and closes their screens. `onRemoved` runs before they close. */
export function RemovePersonButton({
  onRemoved,
}: {
  onRemoved?(): void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const consumer = useConsumer();
  const canManage = useAppSelector(selectCanManagePeople);
  const [isConfirming, setIsConfirming] = useState(false);
  const name = consumer.display_name;

  function removePerson(): void {
    dispatch(deleteConsumer(consumer));
    onRemoved?.();
    navigation.dispatch(StackActions.popToTop());
    showToast(`${name} was removed`);
  }

  return (
    canManage && (
      <>
        <Button
          variant="danger"
          icon={Trash}
          label={`Remove ${name}`}
          onPress={() => setIsConfirming(true)}
        />
        {isConfirming && (
          <ConfirmSheet
            title={`Remove ${name}?`}
            message="Their list, history and reports are deleted for everyone, and their phones stop giving alerts. This can't be undone."
            confirmLabel="Remove"
            onConfirm={removePerson}
            onClose={() => setIsConfirming(false)}
          />
        )}
      </>
    )
  );
}
