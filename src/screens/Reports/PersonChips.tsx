import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip/Chip';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import type { Consumer } from '../../domain/types';
import { useDeferredRows } from '../../hooks/useDeferredRows';

interface PersonChipsProps {
  consumers: Consumer[];
  /** undefined selects everyone. */
  selectedId: string | undefined;
  onSelect(consumerId: string | undefined): void;
}

export function PersonChips({
  consumers,
  selectedId,
  onSelect,
}: PersonChipsProps): ReactNode {
  const renderedConsumers = useDeferredRows(consumers);
  return (
    <ChipBar>
      <Chip
        label="Everyone"
        isSelected={!selectedId}
        onPress={() => onSelect(undefined)}
      />
      {renderedConsumers.map(({ id, display_name }) => (
        <Chip
          key={id}
          label={display_name}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipBar>
  );
}
