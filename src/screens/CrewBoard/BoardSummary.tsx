import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Pill } from '../../components/Pill/Pill';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import { selectBoardCounts } from './boardSelectors';
import { useStyles } from './CrewBoard.styles';

export function BoardSummary(): ReactNode {
  const styles = useStyles();
  const { attentionCount, absentCount, doneCount, totalCount } = useAppSelector(
    selectBoardCounts,
    shallowEqual,
  );
  return (
    <View style={styles.pills}>
      {attentionCount > 0 && (
        <Pill
          tone="warning"
          icon={TriangleAlert}
          label={`${formatCount(attentionCount, 'needs', 'need')} attention`}
        />
      )}
      {totalCount > 0 && (
        <Pill
          tone="success"
          icon={Check}
          label={`${doneCount} of ${totalCount} done`}
        />
      )}
      {absentCount > 0 && (
        <Pill icon={CalendarOff} label={`${absentCount} off`} />
      )}
    </View>
  );
}
