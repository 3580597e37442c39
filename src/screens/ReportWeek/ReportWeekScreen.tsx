import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FigureTiles } from '../../components/FigureTiles/FigureTiles';
import { LastSyncBanner } from '../../components/LastSyncBanner/LastSyncBanner';
import { ReportBoundary } from '../../components/ReportBoundary/ReportBoundary';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useConsumer } from '../../context/ConsumerContext';
import { formatCount } from '../../domain/formatting';
import { describeWeek, type Figures } from '../../domain/reportFigures';
import { addDays } from '../../domain/time';
import type { ApiSchemas } from '../../domain/types';
import { useWeekReport } from '../../hooks/useReports';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectToday, selectZoneSuffix } from '../../redux/selectors/day';
import { DayCard } from './DayCard';
import { useStyles } from './DayCard.styles';

function describeCounts({
  week: { counts },
  days,
}: ApiSchemas['WeekReport']): Record<keyof Figures, string> {
  const dayCount = days.filter(day => day.completion_percent !== null).length;
  return {
    completion_percent: `Average of ${formatCount(dayCount, 'day')}`,
    average_prompts: `${counts.prompt_count} in ${formatCount(counts.completion_count, 'task')}`,
    on_time_percent: `${counts.on_time_count} of ${formatCount(counts.timed_count, 'item')} with a time`,
  };
}

export function ReportWeekScreen({
  navigation,
  route,
}: ScreenProps<'ReportWeek'>): ReactNode {
  const styles = useStyles();
  const { weekStart } = route.params;
  const consumer = useConsumer();
  const today = useAppSelector(state => selectToday(state, consumer));
  const zoneSuffix = useAppSelector(state => selectZoneSuffix(state, consumer));
  const reportState = useWeekReport(consumer.id, weekStart);
  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader
          overline={consumer.display_name + zoneSuffix}
          title={describeWeek({
            week_start: weekStart,
            is_current: today < addDays(weekStart, 7),
          })}
          onBack={navigation.goBack}
        />
      }
    >
      <ReportBoundary state={reportState}>
        {report => (
          <>
            <LastSyncBanner
              consumerId={consumer.id}
              lastDate={addDays(weekStart, 6)}
            />
            <FigureTiles period={report.week} notes={describeCounts(report)} />
            <View style={styles.grid}>
              {report.days.map(day => (
                <DayCard key={day.local_date} day={day} today={today} />
              ))}
            </View>
          </>
        )}
      </ReportBoundary>
    </Screen>
  );
}
