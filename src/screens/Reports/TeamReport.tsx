import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { ReportBoundary } from '../../components/ReportBoundary/ReportBoundary';
import { useTeamReport } from '../../hooks/useReports';
import { PersonRow } from './PersonRow';
import { useStyles } from './ReportsScreen.styles';

export function TeamReport({
  weekCount,
  onSelect,
}: {
  weekCount: number;
  onSelect(consumerId: string): void;
}): ReactNode {
  const styles = useStyles();
  const reportState = useTeamReport(weekCount);
  return (
    <ReportBoundary state={reportState}>
      {({ people }) => (
        <>
          <AppText variant="caption" color="mutedText">
            How much of their list each person completed, compared with their
            own week before. Arrows leave out today.
          </AppText>
          <View style={styles.grid}>
            {people.map(person => (
              <PersonRow
                key={person.consumer_id}
                person={person}
                onPress={() => onSelect(person.consumer_id)}
              />
            ))}
          </View>
        </>
      )}
    </ReportBoundary>
  );
}
