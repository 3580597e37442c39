import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Pill } from '../../components/Pill/Pill';
import { formatDate } from '../../domain/formatting';
import { getLocalDateTime } from '../../domain/time';
import { useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import { useStyles } from './MessageThread.styles';

export function DayDivider({ timestamp }: { timestamp: number }): ReactNode {
  const styles = useStyles();
  const timeZone = useAppSelector(state => state.runtime.timeZone);
  const today = useAppSelector(
    state => selectLocalDateTime(state, timeZone).date,
  );
  return (
    <View accessible role="heading" style={styles.divider}>
      <Pill
        label={formatDate(getLocalDateTime(timestamp, timeZone).date, today)}
      />
    </View>
  );
}

export function UnreadDivider(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <AppText role="heading" variant="smallLabel" color="action">
        New messages
      </AppText>
      <View style={styles.line} />
    </View>
  );
}
