import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useConsumer } from '../../context/ConsumerContext';
import { formatTimestamp } from '../../domain/formatting';
import { useColumnLayout } from '../../hooks/useContentLayout';
import type { DayItem } from '../../redux/selectors/day';
import { TaskSummary } from './TaskSummary';
import { useStyles } from './FinishedSection.styles';

const MIN_CARD_WIDTH = 320;

export const FinishedSection = memo(function FinishedSection({
  dayItems,
}: {
  dayItems: DayItem[];
}): ReactNode {
  const styles = useStyles();
  const { timezone } = useConsumer();
  const { columnWidth } = useColumnLayout(MIN_CARD_WIDTH);
  if (!dayItems.some(dayItem => dayItem.completion)) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Finished" />
      <View style={styles.grid}>
        {dayItems.map(
          ({ item, task, completion }) =>
            completion && (
              <View key={item.id} style={{ width: columnWidth }}>
                <TaskSummary
                  task={task}
                  doneText={`Done at ${formatTimestamp(completion.completed_at, timezone)}`}
                />
              </View>
            ),
        )}
      </View>
    </>
  );
});
