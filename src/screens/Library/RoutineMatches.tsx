import type { ReactNode } from 'react';
import type { Routine } from '../../catalog/types';
import { Card } from '../../components/Card/Card';
import { formatCount } from '../../domain/formatting';
import { useStyles } from './RoutineMatches.styles';
import { RoutineRow } from './RoutineRow';

/** The routines that match a search. */
export function RoutineMatches({
  routines,
  onOpen,
}: {
  routines: Routine[];
  onOpen(routine: Routine): void;
}): ReactNode {
  const styles = useStyles();
  return (
    routines.length > 0 && (
      <Card style={styles.card}>
        {routines.map(routine => (
          <RoutineRow
            key={routine.title}
            routine={routine}
            description={`Routine · ${formatCount(routine.items.length, 'task')}`}
            onOpen={onOpen}
          />
        ))}
      </Card>
    )
  );
}
