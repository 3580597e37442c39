import { type ReactNode, useState } from 'react';
import { ROUTINES } from '../../catalog/routines/routines';
import type { Routine } from '../../catalog/types';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useTeam } from '../../context/TeamContext';
import {
  type LibraryFilters,
  matchesFilters,
  sortByTeamSetting,
} from '../../domain/library';
import type { Consumer } from '../../domain/types';
import { RoutinePreviewSheet } from './RoutinePreviewSheet';
import { RoutineRow } from './RoutineRow';

interface RoutineListSheetProps {
  /** The routines that match come first. */
  filters: LibraryFilters;
  consumer?: Consumer;
  onClose(): void;
}

export function RoutineListSheet({
  filters,
  consumer,
  onClose,
}: RoutineListSheetProps): ReactNode {
  const [previewRoutine, setPreviewRoutine] = useState<Routine | null>(null);
  const routines = sortByTeamSetting(ROUTINES, useTeam().kind);
  const matchingRoutines = routines.filter(routine =>
    matchesFilters(routine, filters),
  );
  const otherRoutines = routines.filter(
    routine => !matchingRoutines.includes(routine),
  );

  function renderRoutine(routine: Routine): ReactNode {
    return (
      <RoutineRow
        key={routine.title}
        routine={routine}
        description={routine.description}
        onOpen={setPreviewRoutine}
      />
    );
  }

  return (
    <BottomSheet title="Starter routines" onClose={onClose}>
      {matchingRoutines.map(renderRoutine)}
      {otherRoutines.length > 0 && (
        <SectionHeader title="Other ages and settings" />
      )}
      {otherRoutines.map(renderRoutine)}
      {previewRoutine && (
        <RoutinePreviewSheet
          routine={previewRoutine}
          consumer={consumer}
          onAdded={onClose}
          onClose={() => setPreviewRoutine(null)}
        />
      )}
    </BottomSheet>
  );
}
