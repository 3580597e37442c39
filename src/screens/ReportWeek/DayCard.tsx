import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { formatDate } from '../../domain/formatting';
import type { ApiSchemas } from '../../domain/types';
import { useColumnLayout } from '../../hooks/useContentLayout';
import { DayItemRow } from './DayItemRow';
import { useStyles } from './DayCard.styles';

const MIN_CARD_WIDTH = 340;

type ReportDay = ApiSchemas['ReportDay'];

function summarizeDay({
  completion_percent,
  is_day_off,
  items,
}: ReportDay): string {
  if (completion_percent !== null) {
    const doneCount = items.filter(item => item.completed_at).length;
    return `${doneCount} of ${items.length} · ${completion_percent}%`;
  }
  if (items.length > 0) {
    return 'Counts from the first Done';
  }
  return is_day_off ? 'Day off' : 'Nothing on the list';
}

export function DayCard({
  day,
  today,
}: {
  day: ReportDay;
  today: string;
}): ReactNode {
  const styles = useStyles();
  const { columnWidth } = useColumnLayout(MIN_CARD_WIDTH);
  return (
    <Card style={[styles.card, { width: columnWidth }]}>
      <View accessible role="heading" style={styles.header}>
        <AppText variant="largeLabel">
          {formatDate(day.local_date, today)}
        </AppText>
        <AppText variant="smallLabel" color="mutedText">
          {summarizeDay(day)}
        </AppText>
      </View>
      {day.items.map(item => (
        <DayItemRow key={item.list_item_id} item={item} today={today} />
      ))}
    </Card>
  );
}
