import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { Card } from '../../components/Card/Card';
import { Sparkline } from '../../components/Sparkline/Sparkline';
import { Touchable } from '../../components/Touchable/Touchable';
import { TrendPill } from '../../components/TrendPill/TrendPill';
import {
  COMPLETED,
  describeFigure,
  describeRateWithoutToday,
  describeWeek,
} from '../../domain/reportFigures';
import type { ApiSchemas } from '../../domain/types';
import { useColumnLayout, useIsCompact } from '../../hooks/useContentLayout';
import { useAppSelector } from '../../redux/hooks';
import { selectRow } from '../../redux/selectors/rows';
import { useStyles } from './ReportsScreen.styles';

const MIN_ROW_WIDTH = 340;
const SPARKLINE_WIDTH_RATIO = 0.22;

export function PersonRow({
  person: {
    consumer_id,
    latest_week: week,
    weekly_completion_percents: percents,
  },
  onPress,
}: {
  person: ApiSchemas['TeamReport']['people'][number];
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { columnWidth } = useColumnLayout(MIN_ROW_WIDTH);
  const name = useAppSelector(
    state => selectRow(state, 'consumers', consumer_id)?.display_name,
  );
  if (!name) {
    return null;
  }
  const firstPercent = percents.find(percent => percent !== null);
  const hasCompletionPercent = week.figures.completion_percent !== null;
  const rateWithoutToday = describeRateWithoutToday(week);
  const descriptions = [
    name,
    describeWeek(week),
    describeFigure(COMPLETED, week),
    rateWithoutToday,
    firstPercent !== undefined && `Started these weeks at ${firstPercent}%`,
  ];
  return (
    <Touchable
      aria-label={descriptions.filter(Boolean).join('. ')}
      onPress={onPress}
      style={{ width: columnWidth }}
    >
      <Card style={styles.rowCard}>
        {!isCompact && <Avatar name={name} size={44} />}
        <View style={styles.texts}>
          <AppText variant="label">{name}</AppText>
          {hasCompletionPercent && (
            <View style={styles.rate}>
              <AppText variant="section">
                {COMPLETED.formatValue(week.figures.completion_percent)}
              </AppText>
              <TrendPill
                format={COMPLETED}
                change={week.changes.completion_percent}
              />
            </View>
          )}
          <AppText variant="caption" color="mutedText">
            {hasCompletionPercent
              ? describeWeek(week)
              : 'Nothing to report yet'}
          </AppText>
          {rateWithoutToday && (
            <AppText variant="caption" color="mutedText">
              {rateWithoutToday}
            </AppText>
          )}
        </View>
        <Sparkline
          percents={percents}
          width={columnWidth * SPARKLINE_WIDTH_RATIO}
        />
      </Card>
    </Touchable>
  );
}
