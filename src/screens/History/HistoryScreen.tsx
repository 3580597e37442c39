import { type ReactNode, useState } from 'react';
import historyIllustration from '../../../assets/illustrations/history.png';
import { AppText } from '../../components/AppText/AppText';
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
import { HistoryFilterBar } from './HistoryFilterBar';
import { HistoryRow } from './HistoryRow';
import { type HistoryFilter, useHistory } from './useHistory';
import { useStyles } from './HistoryScreen.styles';

export function HistoryScreen({
  navigation,
  route,
}: ScreenProps<'History'>): ReactNode {
  const styles = useStyles();
  const team = useTeam();
  const pairedConsumerId = useAppSelector(({ session: { identity } }) =>
    identity?.kind === 'device' ? identity.consumerId : null,
  );
  const [filter, setFilter] = useState<HistoryFilter>({
    teamId: team.id,
    consumerId: route.params?.consumerId ?? pairedConsumerId,
    date: null,
  });
  const { entries, error, isLoading, loadNextPage, retryLoading } =
    useHistory(filter);
  const today = useAppSelector(
    state =>
      selectLocalDateTime(
        state,
        selectRow(state, 'consumers', filter.consumerId)?.timezone ??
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
    if (filter.date) {
      return (
        <EmptyState
          illustration={historyIllustration}
          title="Nothing finished that day"
          action={{
            label: 'Show all dates',
            onPress: () => setFilter({ ...filter, date: null }),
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
          <ScreenHeader title="History" onBack={navigation.goBack} />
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
    >
      <ScreenList
        data={entries}
        keyExtractor={entry => entry.id}
        onEndReached={loadNextPage}
        renderItem={({ item, index }) => (
          <>
            {item.local_date !== entries[index - 1]?.local_date && (
              <AppText role="heading" variant="largeLabel" style={styles.date}>
                {formatDate(item.local_date, today)}
              </AppText>
            )}
            <HistoryRow entry={item} showsName={filter.consumerId === null} />
          </>
        )}
        ListEmptyComponent={renderEmptyState}
        ListFooterComponent={
          isLoading && entries.length > 0 ? (
            <LoadingState label="Loading more…" />
          ) : null
        }
      />
    </Screen>
  );
}
