import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import historyIllustration from '../../../assets/illustrations/history.png';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { ErrorState } from '../../components/ErrorState/ErrorState';
import { LoadingState } from '../../components/LoadingState/LoadingState';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { useTeam } from '../../context/TeamContext';
import { formatDate } from '../../domain/formatting';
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
import { HistoryRow } from './HistoryRow';
import { MarkDoneSheet } from './MarkDoneSheet';
import { RemoveSheet } from './RemoveSheet';
import { ShareButton } from './ShareButton';
import { useHistory } from './useHistory';
import { useStyles } from './HistoryScreen.styles';

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactNode {
  const styles = useStyles();
  const team = useTeam();
  const pairedConsumerId = useAppSelector(({ session: { identity } }) =>
    identity?.kind === 'device' ? identity.consumerId : undefined,
  );
  const [filter, setFilter] = useState<HistoryFilter>({
    team_id: team.id,
    consumer_id: route.params?.consumerId ?? pairedConsumerId,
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

  function renderEmptyState(): ReactNode {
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
      header={
        <>
          <ScreenHeader title="History" onBack={navigation.goBack}>
            <ShareButton filter={filter} today={today} />
          </ScreenHeader>
          <HistoryFilterBar
            filter={filter}
            today={today}
            onChange={setFilter}
          />
          {entries.length > 0 && (
            <ErrorBanner error={error} onRetry={retryLoading} />
          )}
        </>
      }
      footer={
        canEdit && (
          <Button
            variant="secondary"
            icon={Check}
            label="Mark something done"
            onPress={() => setIsMarkingDone(true)}
          />
        )
      }
    >
      <ScreenList
        // A keyboard must be able to scroll a read-only list.
        tabIndex={0}
        data={entries}
        keyExtractor={entry => entry.id}
        onEndReached={loadNextPage}
        windowSize={7}
        renderItem={({ item, index }) => (
          <>
            {item.local_date !== entries[index - 1]?.local_date && (
              <AppText role="heading" variant="largeLabel" style={styles.date}>
                {formatDate(item.local_date, today)}
              </AppText>
            )}
            <HistoryRow
              entry={item}
              onRemove={canEdit ? setEntryToRemove : undefined}
            />
          </>
        )}
        ListEmptyComponent={renderEmptyState}
        ListFooterComponent={
          isLoading && entries.length > 0 ? (
            <LoadingState label="Loading more…" />
          ) : null
        }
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
