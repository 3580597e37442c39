import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { deleteDraft } from '../../redux/slices/draftsSlice';
import { ConfirmSheet } from '../ConfirmSheet/ConfirmSheet';

/** Asks before its screen closes while the draft `draftKey` exists. */
export function DiscardGuard({ draftKey }: { draftKey: string }): ReactNode {
  const navigation = useNavigation();
  const store = useAppStore();
  const hasDraft = useAppSelector(state => draftKey in state.drafts);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasDraft, ({ data }) => {
    // Saving deletes the draft and navigates before this component renders again.
    if (draftKey in store.getState().drafts) {
      setBlockedAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  function discardDraft(action: NavigationAction): void {
    setBlockedAction(null);
    store.dispatch(deleteDraft(draftKey));
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmSheet
        title="Discard your changes?"
        message="They haven't been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() => discardDraft(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
