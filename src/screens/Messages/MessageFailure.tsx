import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { showToast } from '../../components/ToastHost/showToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  dismissFailures,
  type FailedEntry,
  rejectEntries,
} from '../../redux/slices/outboxSlice';
import { retryMessage } from '../../redux/thunks/messages';
import { describeCause } from '../FailedChanges/describeCause';
import { useStyles } from './MessageRow.styles';

export function MessageFailure({
  failure,
}: {
  failure: FailedEntry;
}): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const causeMessage = useAppSelector(state => describeCause(state, failure));
  const { entry, cause } = failure;

  function deleteFailure(): void {
    dispatch(dismissFailures([entry.id]));
    showToast('Message deleted', {
      label: 'Undo',
      onPress: () => dispatch(rejectEntries({ entries: [entry], cause })),
    });
  }

  return (
    <View style={styles.failure}>
      <AppText
        role="alert"
        variant="caption"
        color="danger"
        style={styles.failureCause}
      >
        {causeMessage}
      </AppText>
      <View style={styles.failureButtons}>
        <Button variant="danger" label="Delete" onPress={deleteFailure} />
        <Button
          variant="secondary"
          icon={RotateCw}
          label="Retry"
          onPress={() => dispatch(retryMessage(entry))}
        />
      </View>
    </View>
  );
}
