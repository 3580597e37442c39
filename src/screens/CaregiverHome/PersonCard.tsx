import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { Card } from '../../components/Card/Card';
import { Pill } from '../../components/Pill/Pill';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import { TalkingPicturesButton } from '../../components/TalkingPicturesButton/TalkingPicturesButton';
import { Touchable } from '../../components/Touchable/Touchable';
import { formatAbsences, formatTime } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useIsCompact } from '../../hooks/useContentLayout';
import { useScreenShape } from '../../hooks/useScreenShape';
import { useAppSelector } from '../../redux/hooks';
import { selectAbsenceDates } from '../../redux/selectors/assignments';
import {
  areDayItemListsEqual,
  type DayItem,
  selectDayItems,
  selectToday,
  selectZoneSuffix,
} from '../../redux/selectors/day';
import { PhoneStatus } from './PhoneStatus';
import { useStyles } from './PersonCard.styles';
import { RemainingPictures } from './RemainingPictures';

const MAX_OVERDUE_PILLS = 2;

function describeDay(dayItems: DayItem[], zoneSuffix: string): string {
  if (dayItems.length === 0) {
    return 'Nothing on the list today';
  }
  const unfinishedItems = dayItems.filter(dayItem => !dayItem.completion);
  const nextItem =
    unfinishedItems.find(dayItem => !dayItem.isOverdue) ?? unfinishedItems[0];
  if (!nextItem) {
    return 'All done';
  }
  const { item, task, isOverdue } = nextItem;
  return item.daily_time && !isOverdue
    ? `Next: ${task.title} at ${formatTime(item.daily_time)}${zoneSuffix}`
    : `Next: ${task.title}`;
}

export const PersonCard = memo(function PersonCard({
  consumer,
}: {
  consumer: Consumer;
}): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { isShort, isWide } = useScreenShape();
  const navigation = useNavigation();
  const dayItems = useAppSelector(
    state => selectDayItems(state, consumer),
    areDayItemListsEqual,
  );
  const zoneSuffix = useAppSelector(state => selectZoneSuffix(state, consumer));
  const usesThisPhone = useAppSelector(
    state => state.session.phoneUse[consumer.id],
  );
  const today = useAppSelector(state => selectToday(state, consumer));
  const absenceDates = useAppSelector(state =>
    selectAbsenceDates(state, consumer),
  );
  const futureAbsenceDates = absenceDates.filter(date => date > today);
  const overdueItems = dayItems.filter(dayItem => dayItem.isOverdue);

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() =>
          navigation.navigate('ListEditor', { consumerId: consumer.id })
        }
        style={styles.content}
      >
        <View style={styles.row}>
          {!isCompact && <Avatar name={consumer.display_name} />}
          <View style={styles.texts}>
            <AppText variant="largeLabel">{consumer.display_name}</AppText>
            <AppText variant="caption" color="mutedText">
              {absenceDates.includes(today)
                ? 'Day off'
                : describeDay(dayItems, zoneSuffix)}
            </AppText>
          </View>
          {dayItems.length > 0 && (
            <ProgressRing
              doneCount={dayItems.filter(dayItem => dayItem.completion).length}
              totalCount={dayItems.length}
              size={58}
            />
          )}
        </View>
        {isWide && !isShort && <RemainingPictures dayItems={dayItems} />}
        {overdueItems.slice(0, MAX_OVERDUE_PILLS).map(({ item, task }) => (
          <Pill
            key={item.id}
            tone="danger"
            icon={BellRing}
            label={`${task.title} was due at ${formatTime(item.daily_time ?? '')}${zoneSuffix}`}
          />
        ))}
        {overdueItems.length > MAX_OVERDUE_PILLS && (
          <Pill
            tone="danger"
            label={`and ${overdueItems.length - MAX_OVERDUE_PILLS} more`}
          />
        )}
        {futureAbsenceDates[0] && (
          <Pill
            icon={CalendarOff}
            label={formatAbsences(
              futureAbsenceDates[0],
              futureAbsenceDates.length,
              today,
            )}
          />
        )}
        <PhoneStatus consumer={consumer} />
      </Touchable>
      {usesThisPhone && <TalkingPicturesButton consumer={consumer} />}
    </Card>
  );
});
