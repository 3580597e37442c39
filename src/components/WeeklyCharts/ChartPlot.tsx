import { Fragment, type ReactNode } from 'react';
import Svg, { Circle, Line, Rect, Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  calculatePoints,
  type ChartPoint,
  type PlotArea,
} from '../../domain/chartGeometry';
import type { FigureFormat } from '../../domain/reportFigures';
import { getTextStyle } from '../AppText/AppText';
import { ChartLine } from '../ChartLine/ChartLine';

const PLOT_HEIGHT = 96;
const MIN_BAR_HEIGHT = 3;
const DOT_RADIUS = 4;
const MAX_LABEL_SCALE = 1.5;
/** The width of "100%", in units of the font size. */
const LABEL_WIDTH_EM = 2.55;

export interface ChartSeries {
  kind: 'bars' | 'line';
  format: FigureFormat;
  values: (number | null)[];
  maxValue: number;
}

function Bars({
  points,
  plot,
}: {
  points: ChartPoint[];
  plot: PlotArea;
}): ReactNode {
  const { colors } = useTheme();
  const width = (0.78 * plot.width) / points.length;
  const baseline = plot.y + plot.height;
  return points.map(({ x, y, value }, index) => {
    const height = Math.max(baseline - y, MIN_BAR_HEIGHT);
    const color = index === points.length - 1 ? colors.action : colors.chartBar;
    return (
      <Rect
        key={x}
        x={x - width / 2}
        y={baseline - height}
        width={width}
        height={height}
        rx={Math.min(8, width / 3, height / 2)}
        fill={value === null ? colors.outline : color}
      />
    );
  });
}

/** The line would cross a label above a point that is lower than both of its neighbors. */
function isLocalMinimum(values: ChartSeries['values'], index: number): boolean {
  const value = values[index] ?? Infinity;
  return [values[index - 1], values[index + 1]].every(
    neighbor => (neighbor ?? 0) > value,
  );
}

/** Labels every value when the labels fit, and otherwise draws an axis. */
export function ChartPlot({
  series: { kind, format, values, maxValue },
  width,
}: {
  series: ChartSeries;
  width: number;
}): ReactNode {
  const { colors, textScale } = useTheme();
  const { fontFamily, fontSize } = getTextStyle(
    'tab',
    Math.min(textScale, MAX_LABEL_SCALE),
  );
  const labelProps = { fontFamily, fontSize, fill: colors.mutedText };
  const labelWidth = LABEL_WIDTH_EM * fontSize;
  const hasValueLabels = width / values.length >= labelWidth;
  const axisWidth = hasValueLabels ? 0 : labelWidth + 8;
  const plot = {
    x: axisWidth,
    y: fontSize + 8,
    width: width - axisWidth,
    height: PLOT_HEIGHT,
  };
  const points = calculatePoints(values, maxValue, plot);
  const axisTicks = hasValueLabels
    ? []
    : calculatePoints([0, maxValue / 2, maxValue], maxValue, plot);
  const baseline = plot.y + plot.height;

  function getLabelY(pointY: number, index: number): number {
    const lowerY = pointY + fontSize + DOT_RADIUS;
    return kind === 'line' && isLocalMinimum(values, index) && lowerY < baseline
      ? lowerY
      : pointY - 9;
  }

  return (
    <Svg width={width} height={baseline + fontSize / 2}>
      {axisTicks.map(({ y, value }) => (
        <Fragment key={y}>
          <Line x1={plot.x} x2={width} y1={y} y2={y} stroke={colors.outline} />
          <Text
            {...labelProps}
            x={plot.x - 6}
            y={y + fontSize / 3}
            textAnchor="end"
          >
            {format.formatValue(value)}
          </Text>
        </Fragment>
      ))}
      {kind === 'bars' ? (
        <Bars points={points} plot={plot} />
      ) : (
        <>
          <Line
            x1={plot.x}
            x2={width}
            y1={baseline}
            y2={baseline}
            stroke={colors.outline}
          />
          <ChartLine points={points} />
        </>
      )}
      {hasValueLabels &&
        points.map(({ x, y, value }, index) => (
          <Fragment key={x}>
            {kind === 'line' && value !== null && (
              <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.action} />
            )}
            <Text
              {...labelProps}
              x={x}
              y={getLabelY(y, index)}
              textAnchor="middle"
            >
              {format.formatValue(value)}
            </Text>
          </Fragment>
        ))}
    </Svg>
  );
}
