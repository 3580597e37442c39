import { memo, type ReactNode } from 'react';
import { useDeferredRows } from '../../hooks/useDeferredRows';
import { Avatar } from '../Avatar/Avatar';
import { SelectableRow } from '../SelectableRow/SelectableRow';
import type { MoveTarget } from './moveTargets';

interface TargetRowProps extends MoveTarget {
  isSelected: boolean;
  onSelect(consumerId: string): void;
}

interface TargetListProps extends Pick<TargetRowProps, 'onSelect'> {
  targets: MoveTarget[];
  selectedId: string | undefined;
}

const TargetRow = memo(function TargetRow({
  consumer,
  description,
  isDisabled,
  isSelected,
  onSelect,
}: TargetRowProps): ReactNode {
  return (
    <SelectableRow
      role="radio"
      leading={<Avatar name={consumer.display_name} />}
      title={consumer.display_name}
      description={description}
      disabled={isDisabled}
      isSelected={isSelected}
      onPress={() => onSelect(consumer.id)}
    />
  );
});

export function TargetList({
  targets,
  selectedId,
  onSelect,
}: TargetListProps): ReactNode {
  return useDeferredRows(targets).map(target => (
    <TargetRow
      key={target.consumer.id}
      {...target}
      isSelected={target.consumer.id === selectedId}
      onSelect={onSelect}
    />
  ));
}
