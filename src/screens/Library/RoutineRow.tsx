import type { ReactNode } from 'react';
import type { Routine } from '../../catalog/types';
import { ListRow } from '../../components/ListRow/ListRow';
import { TaskPicture } from '../../components/TaskPicture/TaskPicture';
import { getCatalogEntry } from '../../domain/library';

interface RoutineRowProps {
  routine: Routine;
  description: string;
  onOpen(routine: Routine): void;
}

export function RoutineRow({
  routine,
  description,
  onOpen,
}: RoutineRowProps): ReactNode {
  return (
    <ListRow
      leading={
        <TaskPicture task={getCatalogEntry(routine.pictureTaskKey)} size={56} />
      }
      title={routine.title}
      description={description}
      onPress={() => onOpen(routine)}
    />
  );
}
