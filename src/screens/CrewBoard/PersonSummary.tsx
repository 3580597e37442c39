import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { DeviceProblemPill } from '../../components/DeviceProblemPill/DeviceProblemPill';
import { Icon } from '../../components/Icon/Icon';
import { Pill } from '../../components/Pill/Pill';
import { ProgressRing } from '../../components/ProgressRing/ProgressRing';
import { formatCount, formatItemSummary } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useIsCompact } from '../../hooks/useContentLayout';
import { useDeviceProblems } from '../../hooks/useDeviceProblems';
import { useAppSelector } from '../../redux/hooks';
import {
  selectIsAbsentToday,
  selectUncoveredItems,
} from '../../redux/selectors/assignments';
import { selectToday } from '../../redux/selectors/day';
import type { DayItem } from '../../redux/selectors/day';
import { selectDeliveryStatus } from '../../redux/selectors/devices';
import { useStyles } from './CrewBoard.styles';

interface PersonSummaryProps {
  consumer: Consumer;
  dayItems: DayItem[];
  isExpanded: boolean;
}

function describeAbsence(uncoveredCount: number): string {
  return uncoveredCount === 0
    ? 'Day off'
    : `Day off · ${formatCount(uncoveredCount, 'item')} not covered`;
}

function describeDay(dayItems: DayItem[]): string {
  const unfinishedCount = dayItems.filter(
    ({ completion }) => !completion,
  ).length;
  if (dayItems.length === 0) {
    return 'Nothing on the list today';
  }
  return unfinishedCount === 0 ? 'All done' : `${unfinishedCount} left today`;
}

export function PersonSummary({
  consumer,
  dayItems,
  isExpanded,
}: PersonSummaryProps): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isAbsent = useAppSelector(state =>
    selectIsAbsentToday(state, consumer),
  );
  const uncoveredCount = useAppSelector(state =>
    isAbsent
      ? selectUncoveredItems(state, consumer, selectToday(state, consumer))
          .length
      : 0,
  );
  const isDeliveryPending = useAppSelector(
    state => selectDeliveryStatus(state, consumer) === 'pending',
  );
  const problems = useDeviceProblems(consumer);
  const overdueItems = dayItems.filter(dayItem => dayItem.isOverdue);
  const nextItem = dayItems.find(
    ({ completion, isOverdue }) => !completion && !isOverdue,
  );
  const hasPills =
    overdueItems.length > 0 || problems.length > 0 || isDeliveryPending;

  return (
    <>
      <View style={styles.row}>
        {!isCompact && <Avatar name={consumer.display_name} size={44} />}
        <View style={styles.texts}>
          <AppText variant="largeLabel">{consumer.display_name}</AppText>
          <AppText variant="caption" color="mutedText">
            {isAbsent ? describeAbsence(uncoveredCount) : describeDay(dayItems)}
          </AppText>
          {nextItem && !isExpanded && !isAbsent && (
            <AppText variant="caption" color="mutedText" numberOfLines={2}>
              Next: {nextItem.task.title}
            </AppText>
          )}
        </View>
        {!isAbsent && dayItems.length > 0 && (
          <ProgressRing
            doneCount={dayItems.filter(({ completion }) => completion).length}
            totalCount={dayItems.length}
            size={56}
          />
        )}
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="mutedText" />
      </View>
      {hasPills && (
        <View style={styles.pills}>
          {overdueItems.length > 0 && (
            <Pill
              tone="danger"
              icon={BellRing}
              label={`Overdue: ${formatItemSummary(overdueItems)}`}
            />
          )}
          {problems.map(problem => (
            <DeviceProblemPill key={problem.kind} problem={problem} />
          ))}
          {isDeliveryPending && (
            <Pill icon={Clock} label="Change not on the phone yet" />
          )}
        </View>
      )}
    </>
  );
}
