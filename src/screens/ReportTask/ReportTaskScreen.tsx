import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import reportsIllustration from '../../../assets/illustrations/reports.png';
import { Banner } from '../../components/Banner/Banner';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { FigureTiles } from '../../components/FigureTiles/FigureTiles';
import { ReportBoundary } from '../../components/ReportBoundary/ReportBoundary';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { WeeklyCharts } from '../../components/WeeklyCharts/WeeklyCharts';
import { useConsumer } from '../../context/ConsumerContext';
import { usePersonReport } from '../../hooks/useReports';
import type { ScreenProps } from '../../navigation/stack';
import { StepReplays } from './StepReplays';

export function ReportTaskScreen({
  navigation,
  route,
}: ScreenProps<'ReportTask'>): ReactNode {
  const { taskId, weekCount } = route.params;
  const consumer = useConsumer();
  const reportState = usePersonReport(consumer.id, weekCount);
  const task = reportState.report?.content.tasks.find(
    ({ task_id }) => task_id === taskId,
  );
  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader
          overline={`${consumer.display_name} · Last ${weekCount} weeks`}
          title={task?.title ?? 'Task'}
          onBack={navigation.goBack}
        >
          {task && <TaskPicture task={task} size={52} />}
        </ScreenHeader>
      }
    >
      <ReportBoundary state={reportState}>
        {({ weeks }) =>
          task ? (
            <>
              {task.needs_no_replays && (
                <Banner
                  icon={Sparkles}
                  message={`No replays needed. ${consumer.display_name} did this without a prompt the last 5 times.`}
                />
              )}
              <FigureTiles period={task} />
              <WeeklyCharts
                weeks={weeks}
                completionPercents={task.weekly_completion_percents}
                averagePrompts={task.weekly_average_prompts}
              />
              <StepReplays task={task} />
            </>
          ) : (
            <EmptyState
              illustration={reportsIllustration}
              title="Not on the list in these weeks"
              action={{
                label: 'Back to the report',
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </ReportBoundary>
    </Screen>
  );
}
