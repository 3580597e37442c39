import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/tokens';
import {
  COMPLETED,
  describeWeek,
  formatWeekStart,
  PROMPTS,
  type ReportWeek,
} from '../../domain/reportFigures';
import { useColumnLayout } from '../../hooks/useContentLayout';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { ChartPlot, type ChartSeries } from './ChartPlot';
import { useStyles } from './WeeklyCharts.styles';

/** The widest screen fits two charts side by side, and never three. */
const MIN_CHART_WIDTH = 370;

interface WeeklyChartsProps {
  weeks: ReportWeek[];
  /** Each series has one value per week. */
  completionPercents: (number | null)[];
  averagePrompts: (number | null)[];
}

function describeSeries(
  { format, values }: ChartSeries,
  weeks: ReportWeek[],
): string {
  const descriptions = weeks.flatMap((week, index) => {
    const value = values[index] ?? null;
    return value === null
      ? []
      : `${describeWeek(week)}: ${format.formatValue(value)}`;
  });
  return descriptions.join('. ') || 'Nothing counted yet';
}

function ChartCard({
  title,
  series,
  weeks,
}: {
  title: string;
  series: ChartSeries;
  weeks: ReportWeek[];
}): ReactNode {
  const styles = useStyles();
  const { columnWidth } = useColumnLayout(MIN_CHART_WIDTH);
  return (
    <Card style={[styles.card, { width: columnWidth }]}>
      <AppText role="heading" variant="label">
        {title}
      </AppText>
      <View accessible role="img" aria-label={describeSeries(series, weeks)}>
        <ChartPlot series={series} width={columnWidth - 2 * SPACING.card} />
        <View style={styles.dates}>
          <AppText variant="tab" color="mutedText">
            {weeks[0] && formatWeekStart(weeks[0].week_start)}
          </AppText>
          <AppText variant="tab" color="mutedText">
            This week
          </AppText>
        </View>
      </View>
    </Card>
  );
}

export function WeeklyCharts({
  weeks,
  completionPercents,
  averagePrompts,
}: WeeklyChartsProps): ReactNode {
  const styles = useStyles();
  const maxPrompts = Math.ceil(
    Math.max(1, ...averagePrompts.map(value => value ?? 0)),
  );
  return (
    <View style={styles.charts}>
      <ChartCard
        title="Completed each week"
        weeks={weeks}
        series={{
          kind: 'bars',
          format: COMPLETED,
          values: completionPercents,
          maxValue: 100,
        }}
      />
      <ChartCard
        title="Prompts each week"
        weeks={weeks}
        series={{
          kind: 'line',
          format: PROMPTS,
          values: averagePrompts,
          maxValue: maxPrompts,
        }}
      />
    </View>
  );
}
