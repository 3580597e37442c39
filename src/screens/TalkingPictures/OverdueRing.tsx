import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon/Icon';
import type { DayItem } from '../../redux/selectors/day';
import { useCompletionTime } from './useCompletionTime';
import { useStyles } from './PictureCard.styles';

export function OverdueRing({
  dayItem: { item, task },
}: {
  dayItem: DayItem;
}): ReactNode {
  const styles = useStyles();
  const completionTime = useCompletionTime(item.id);
  return (
    !completionTime && (
      <View style={styles.overdueRing}>
        <View
          accessible
          role="img"
          aria-label={`It's time: ${task.title}`}
          style={styles.bell}
        >
          <Icon icon={BellRing} color="card" />
        </View>
      </View>
    )
  );
}
