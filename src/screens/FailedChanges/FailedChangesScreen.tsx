import type { ReactNode } from 'react';
import finishedIllustration from '../../../assets/illustrations/finished.png';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import type { ScreenProps } from '../../navigation/stack';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectFailedEntries } from '../../redux/selectors/outbox';
import { dismissFailures } from '../../redux/slices/outboxSlice';
import { FailedChangeCard } from './FailedChangeCard';

export function FailedChangesScreen({
  navigation,
}: ScreenProps<'FailedChanges'>): ReactNode {
  const dispatch = useAppDispatch();
  const failures = useAppSelector(selectFailedEntries);
  return (
    <Screen
      scrolling="custom"
      header={
        <ScreenHeader
          title="Changes that didn't save"
          onBack={navigation.goBack}
        />
      }
      footer={
        failures.length > 1 && (
          <Button
            variant="outline"
            label="Dismiss all"
            onPress={() =>
              dispatch(dismissFailures(failures.map(({ entry }) => entry.id)))
            }
          />
        )
      }
    >
      <ScreenList
        data={failures}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <FailedChangeCard failure={item} />}
        ListEmptyComponent={
          <EmptyState
            illustration={finishedIllustration}
            title="Nothing to review"
            message="A change that can't be saved shows here, with the reason."
          />
        }
      />
    </Screen>
  );
}
