import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { Icon } from '../../components/Icon/Icon';
import { Touchable } from '../../components/Touchable/Touchable';
import { getTrendIcon } from '../../components/TrendPill/TrendPill';
import { useTheme } from '../../context/ThemeContext';
import {
  describeFigure,
  describeWeek,
  type FigureFormat,
  formatWeekStart,
  listFigureFormats,
  type ReportWeek,
} from '../../domain/reportFigures';
import { useContentLayout } from '../../hooks/useContentLayout';
import { ICON_SIZE, useStyles } from './WeekTable.styles';

const COLLAPSED_ROW_COUNT = 8;
/** At normal text size. In less space, a week's figures are stacked. */
const MIN_TABLE_WIDTH = 300;

function FigureCell({
  format,
  week,
  isStacked,
}: {
  format: FigureFormat;
  week: ReportWeek;
  isStacked: boolean;
}): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const change = week.changes[format.name];
  return (
    <View style={[styles.figure, !isStacked && styles[format.name]]}>
      {isStacked && (
        <AppText variant="caption" color="mutedText" style={styles.stack}>
          {format.columnLabel}
        </AppText>
      )}
      <AppText variant="smallLabel">
        {format.formatValue(week.figures[format.name])}
      </AppText>
      {change !== null && (
        <Icon
          icon={getTrendIcon(change)}
          size={ICON_SIZE * textScale}
          color={format.isImprovement(change) ? 'action' : 'mutedText'}
        />
      )}
    </View>
  );
}

/** One row per week, newest first. A row opens its days. */
export function WeekTable({
  weeks,
  onSelect,
}: {
  weeks: ReportWeek[];
  onSelect(weekStart: string): void;
}): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const isStacked = useContentLayout().width < MIN_TABLE_WIDTH * textScale;
  const [isExpanded, setIsExpanded] = useState(false);
  const formats = listFigureFormats(weeks);
  const visibleWeeks = weeks
    .slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT)
    .reverse();

  return (
    <Card style={styles.table}>
      {!isStacked && (
        <View aria-hidden style={styles.header}>
          <AppText variant="tab" color="mutedText" style={styles.week}>
            Week of
          </AppText>
          {formats.map(({ name, columnLabel }) => (
            <AppText
              key={name}
              variant="tab"
              color="mutedText"
              style={styles[name]}
            >
              {columnLabel}
            </AppText>
          ))}
        </View>
      )}
      {visibleWeeks.map((week, index) => (
        <Touchable
          key={week.week_start}
          aria-label={[
            describeWeek(week),
            ...formats.map(format => describeFigure(format, week)),
          ].join('. ')}
          onPress={() => onSelect(week.week_start)}
          style={[styles.row, (index > 0 || !isStacked) && styles.dividedRow]}
        >
          <View style={isStacked ? styles.stack : styles.columns}>
            {isStacked ? (
              <AppText variant="smallLabel">{describeWeek(week)}</AppText>
            ) : (
              <View style={styles.week}>
                <AppText variant="caption">
                  {formatWeekStart(week.week_start)}
                </AppText>
                {week.is_current && (
                  <AppText variant="tab" color="mutedText">
                    so far
                  </AppText>
                )}
              </View>
            )}
            {formats.map(format => (
              <FigureCell
                key={format.name}
                format={format}
                week={week}
                isStacked={isStacked}
              />
            ))}
          </View>
          <Icon icon={ChevronRight} color="mutedText" size={ICON_SIZE} />
        </Touchable>
      ))}
      {visibleWeeks.length < weeks.length && (
        <Button
          variant="text"
          label={`Show all ${weeks.length} weeks`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}
