import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import reportsIllustration from '../../../assets/illustrations/reports.png';
import { AppText } from '../../components/AppText/AppText';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FigureTiles } from '../../components/FigureTiles/FigureTiles';
import { LastSyncBanner } from '../../components/LastSyncBanner/LastSyncBanner';
import { ListRow } from '../../components/ListRow/ListRow';
import { ReportBoundary } from '../../components/ReportBoundary/ReportBoundary';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { WeeklyCharts } from '../../components/WeeklyCharts/WeeklyCharts';
import {
  describeRateWithoutToday,
  describeWeek,
  listFigureFormats,
  type ReportWeek,
} from '../../domain/reportFigures';
import type { ApiSchemas, Consumer } from '../../domain/types';
import { usePersonReport } from '../../hooks/useReports';
import { TaskRow } from './TaskRow';
import { WeekTable } from './WeekTable';
import { useStyles } from './ReportsScreen.styles';

const MARK_EXPLANATIONS = [
  {
    label: 'Arrows',
    explanation: "A week's finished days, compared with the week before.",
  },
  {
    label: 'No replays needed',
    explanation: 'Done without a prompt the last 5 times in a row.',
  },
];

function TodayNote({ week }: { week: ReportWeek }): ReactNode {
  const rateWithoutToday = describeRateWithoutToday(week);
  const sentences = [
    rateWithoutToday &&
      `Completed is ${rateWithoutToday}, which isn't over yet.`,
    week.is_current &&
      week.changes.completion_percent !== null &&
      'Arrows compare with last week, leaving out today.',
  ].filter(Boolean);
  return (
    sentences.length > 0 && (
      <AppText variant="caption" color="mutedText">
        {sentences.join(' ')}
      </AppText>
    )
  );
}

export function PersonReport({
  consumer,
  weekCount,
}: {
  consumer: Consumer;
  weekCount: number;
}): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const consumerId = consumer.id;
  const reportState = usePersonReport(consumerId, weekCount);

  function renderReport({
    week_count,
    latest_week,
    weeks,
    tasks,
  }: ApiSchemas['PersonReport']): ReactNode {
    if (weeks.every(week => week.counts.item_count === 0)) {
      return (
        <EmptyState
          illustration={reportsIllustration}
          title="Nothing to report yet"
          message={`${consumer.display_name}'s progress shows here after the first Done.`}
          action={{
            label: 'Open the list',
            onPress: () => navigation.navigate('ListEditor', { consumerId }),
          }}
        />
      );
    }
    return (
      <>
        <AppText role="heading" variant="label">
          {consumer.display_name} · {describeWeek(latest_week)}
        </AppText>
        <LastSyncBanner consumerId={consumerId} />
        <FigureTiles period={latest_week} />
        <TodayNote week={latest_week} />
        <WeeklyCharts
          weeks={weeks}
          completionPercents={weeks.map(
            week => week.figures.completion_percent,
          )}
          averagePrompts={weeks.map(week => week.figures.average_prompts)}
        />
        <WeekTable
          weeks={weeks}
          onSelect={weekStart =>
            navigation.navigate('ReportWeek', { consumerId, weekStart })
          }
        />
        <SectionHeader title="Task by task" />
        <AppText variant="caption" color="mutedText">
          Over {week_count} weeks. Tasks where support would help most come
          first.
        </AppText>
        <View style={styles.grid}>
          {tasks.map(task => (
            <TaskRow
              key={task.task_id}
              task={task}
              onPress={() =>
                navigation.navigate('ReportTask', {
                  consumerId,
                  taskId: task.task_id,
                  weekCount: week_count,
                })
              }
            />
          ))}
        </View>
        <SectionHeader title="What the figures mean" />
        <RowGroup>
          {[...listFigureFormats(weeks), ...MARK_EXPLANATIONS].map(
            ({ label, explanation }) => (
              <ListRow key={label} title={label} description={explanation} />
            ),
          )}
        </RowGroup>
      </>
    );
  }

  return <ReportBoundary state={reportState}>{renderReport}</ReportBoundary>;
}
