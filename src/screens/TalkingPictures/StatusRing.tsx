import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import { useConsumer } from '../../context/ConsumerContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../redux/hooks';
import { type DayItem, selectDayItems } from '../../redux/selectors/day';
import { useStyles } from './StatusRing.styles';

const DONE_STATUS = { label: 'Done', icon: Check, color: 'action' } as const;
const OVERDUE_STATUS = {
  label: "It's time",
  icon: BellRing,
  color: 'danger',
} as const;

/** The ring and badge of a card that is overdue or done. */
export function StatusRing({
  dayItem: { item, task, isOverdue },
}: {
  dayItem: DayItem;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const consumer = useConsumer();
  // DayList does not update `dayItem` after a Done, so the completion comes from the store.
  const isDone = useAppSelector(state =>
    selectDayItems(state, consumer).some(
      dayItem => dayItem.item.id === item.id && dayItem.completion,
    ),
  );
  const isHidden = !isDone && !isOverdue;
  // A hidden ring mounts after its card, so that Done needs no new view and no layout.
  const isMounted = useDeferredValue(true, false);
  if (isHidden && !isMounted) {
    return null;
  }
  const { label, icon, color } =
    isOverdue && !isDone ? OVERDUE_STATUS : DONE_STATUS;
  return (
    <View
      aria-hidden={isHidden}
      style={[
        styles.ring,
        { borderColor: colors[color] },
        isHidden && styles.hidden,
      ]}
    >
      <View
        accessible={!isHidden}
        role="img"
        aria-label={isHidden ? undefined : `${label}: ${task.title}`}
        style={[styles.badge, { backgroundColor: colors[color] }]}
      >
        <Icon icon={icon} color="card" />
      </View>
    </View>
  );
}
