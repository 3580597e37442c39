import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { ReportBoundary } from '../../components/ReportBoundary/ReportBoundary';
import type { ApiSchemas } from '../../domain/types';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { useTeamReport } from '../../hooks/useReports';
import { PersonRow } from './PersonRow';
import { useStyles } from './ReportsScreen.styles';

function PersonGrid({
  people,
  onSelect,
}: {
  people: ApiSchemas['TeamReport']['people'];
  onSelect(consumerId: string): void;
}): ReactNode {
  const styles = useStyles();
  const renderedPeople = useDeferredRows(people);
  return (
    <View style={styles.grid}>
      {renderedPeople.map(person => (
        <PersonRow
          key={person.consumer_id}
          person={person}
          onPress={() => onSelect(person.consumer_id)}
        />
      ))}
    </View>
  );
}

export function TeamReport({
  weekCount,
  onSelect,
}: {
  weekCount: number;
  onSelect(consumerId: string): void;
}): ReactNode {
  const reportState = useTeamReport(weekCount);
  return (
    <ReportBoundary state={reportState}>
      {({ people }) => (
        <>
          <AppText variant="caption" color="mutedText">
            How much of their list each person completed, compared with their
            own week before. Arrows leave out today.
          </AppText>
          <PersonGrid people={people} onSelect={onSelect} />
        </>
      )}
    </ReportBoundary>
  );
}
