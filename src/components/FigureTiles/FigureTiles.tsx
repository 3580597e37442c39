import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  describeFigure,
  type Figures,
  listFigureFormats,
} from '../../domain/reportFigures';
import { AppText } from '../AppText/AppText';
import { Card } from '../Card/Card';
import { TrendPill } from '../TrendPill/TrendPill';
import { useStyles } from './FigureTiles.styles';

interface FigureTilesProps {
  period: { figures: Figures; changes?: Figures };
  /** A line under each figure. */
  notes?: Record<keyof Figures, string>;
}

export function FigureTiles({ period, notes }: FigureTilesProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {listFigureFormats([period]).map(format => (
        <Card
          key={format.name}
          accessible
          role="group"
          aria-label={[describeFigure(format, period), notes?.[format.name]]
            .filter(Boolean)
            .join('. ')}
          style={styles.tile}
        >
          <AppText variant="caption" color="mutedText">
            {format.label}
          </AppText>
          <View style={styles.valueRow}>
            <AppText variant="title" style={styles.value}>
              {format.formatValue(period.figures[format.name])}
            </AppText>
            <View>
              <TrendPill
                format={format}
                change={period.changes?.[format.name] ?? null}
              />
            </View>
          </View>
          {notes && (
            <AppText variant="caption" color="mutedText">
              {notes[format.name]}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}
