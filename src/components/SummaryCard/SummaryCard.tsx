import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useScreenShape } from '../../hooks/useScreenShape';
import { AppText } from '../AppText/AppText';
import { ProgressRing } from '../ProgressRing/ProgressRing';
import { formatCount } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectDayItems } from '../../redux/selectors/day';
import type { RootState } from '../../redux/store';
import { useStyles } from './SummaryCard.styles';

interface Summary {
  totalCount: number;
  doneCount: number;
  overdueCount: number;
}

function selectSummary(state: RootState, consumers: Consumer[]): Summary {
  const dayItems = consumers.flatMap(consumer =>
    selectDayItems(state, consumer),
  );
  return {
    totalCount: dayItems.length,
    doneCount: dayItems.filter(dayItem => dayItem.completion).length,
    overdueCount: dayItems.filter(dayItem => dayItem.isOverdue).length,
  };
}

function describeSummary({
  totalCount,
  doneCount,
  overdueCount,
}: Summary): string {
  if (overdueCount > 0) {
    return `${formatCount(overdueCount, 'item is waiting past its', 'items are waiting past their')} time.`;
  }
  if (totalCount === 0) {
    return 'Nothing is planned for today.';
  }
  return doneCount === totalCount
    ? 'Everything is done.'
    : 'Nothing is past its time.';
}

export function SummaryCard({
  consumers,
}: {
  consumers: Consumer[];
}): ReactNode {
  const styles = useStyles();
  const { isShort } = useScreenShape();
  const summary = useAppSelector(
    state => selectSummary(state, consumers),
    shallowEqual,
  );
  return (
    <View style={[styles.card, isShort && styles.shortCard]}>
      <View style={styles.texts}>
        <AppText role="heading" variant="section" color="onTint">
          Today so far
        </AppText>
        <AppText color="onTint">{describeSummary(summary)}</AppText>
      </View>
      {summary.totalCount > 0 && (
        <ProgressRing
          doneCount={summary.doneCount}
          totalCount={summary.totalCount}
          size={isShort ? 64 : 76}
        />
      )}
    </View>
  );
}
