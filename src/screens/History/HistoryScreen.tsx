import Check from 'lucide-react-native/icons/check';
import { type ReactElement, type ReactNode, useState } from 'react';
import historyIllustration from '../../../assets/illustrations/history.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { FooterButton } from '../../components/FooterButton/FooterButton';
import { LastSyncBanner } from '../../components/LastSyncBanner/LastSyncBanner';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useTeam } from '../../context/TeamContext';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { selectRow } from '../../redux/selectors/rows';
import {
  selectCanEdit,
  selectTeamConsumers,
} from '../../redux/selectors/session';
import { ALL_DATES } from './DateRangeSheet';
import type { HistoryEntry, HistoryFilter } from './historyEntries';
import { HistoryFilterBar } from './HistoryFilterBar';
import { HistoryList } from './HistoryList';
import { MarkDoneSheet } from './MarkDoneSheet';
import { RemoveSheet } from './RemoveSheet';
import { ShareButton } from './ShareButton';
import { useHistory } from './useHistory';

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactNode {
  const team = useTeam();
  const onlyConsumerId = useAppSelector(state => {
    const consumers = selectTeamConsumers(state);
    return consumers.length === 1 ? consumers[0]?.id : undefined;
  });
  const [filter, setFilter] = useState<HistoryFilter>({
    team_id: team.id,
    consumer_id: route.params?.consumerId ?? onlyConsumerId,
  });
  const canEdit = useAppSelector(
    state => selectCanEdit(state) && selectTeamConsumers(state).length > 0,
  );
  const [isMarkingDone, setIsMarkingDone] = useState(false);
  const [entryToRemove, setEntryToRemove] = useState<HistoryEntry>();
  const { entries, error, isLoading, loadNextPage, retryLoading } =
    useHistory(filter);
  const today = useAppSelector(
    state =>
      selectLocalDateTime(
        state,
        selectRow(state, 'consumers', filter.consumer_id)?.timezone ??
          state.runtime.timeZone,
      ).date,
  );

  function renderEmptyState(): ReactElement {
    if (isLoading) {
      return <LoadingState label="Loading history…" />;
    }
    if (error) {
      return (
        <ErrorState
          title="Couldn't load the history"
          error={error}
          onRetry={retryLoading}
        />
      );
    }
    if (filter.from) {
      return (
        <EmptyState
          illustration={historyIllustration}
          title="Nothing finished on those days"
          action={{
            label: 'Show all dates',
            onPress: () => setFilter({ ...filter, ...ALL_DATES }),
          }}
        />
      );
    }
    return (
      <EmptyState
        illustration={historyIllustration}
        title="Nothing finished yet"
        message="Each Done shows here with its time."
      />
    );
  }

  return (
    <Screen
      scrolling="custom"
      width="wide"
      header={
        <>
          <ScreenHeader
            title="History"
            onBack={navigation.goBack}
            toolbar={
              <HistoryFilterBar
                filter={filter}
                today={today}
                onChange={setFilter}
              />
            }
          >
            <ShareButton filter={filter} today={today} />
          </ScreenHeader>
          {entries.length > 0 && (
            <ErrorBanner error={error} onRetry={retryLoading} />
          )}
        </>
      }
      footer={
        canEdit && (
          <FooterButton
            variant="secondary"
            icon={Check}
            label="Mark something done"
            onPress={() => setIsMarkingDone(true)}
          />
        )
      }
    >
      <HistoryList
        entries={entries}
        today={today}
        isLoading={isLoading}
        header={
          <LastSyncBanner
            consumerId={filter.consumer_id}
            lastDate={filter.to}
          />
        }
        emptyState={renderEmptyState()}
        onEndReached={loadNextPage}
        onRemove={canEdit ? setEntryToRemove : undefined}
      />
      {isMarkingDone && (
        <MarkDoneSheet
          consumerId={filter.consumer_id}
          onClose={() => setIsMarkingDone(false)}
        />
      )}
      {entryToRemove && (
        <RemoveSheet
          entry={entryToRemove}
          onClose={() => setEntryToRemove(undefined)}
        />
      )}
    </Screen>
  );
}
