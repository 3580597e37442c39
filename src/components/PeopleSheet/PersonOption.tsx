import type { ReactNode } from 'react';
import { formatCount } from '../../domain/formatting';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrentItems } from '../../redux/selectors/listItems';
import { Avatar } from '../Avatar/Avatar';
import { SelectableRow } from '../SelectableRow/SelectableRow';

interface PersonOptionProps {
  consumer: Consumer;
  isSelected: boolean;
  onPress(): void;
}

export function PersonOption({
  consumer,
  ...selectionProps
}: PersonOptionProps): ReactNode {
  const itemCount = useAppSelector(
    state => selectCurrentItems(state, consumer.id).length,
  );
  return (
    <SelectableRow
      role="checkbox"
      leading={<Avatar name={consumer.display_name} />}
      title={consumer.display_name}
      description={
        itemCount === 0
          ? 'Empty list'
          : `${formatCount(itemCount, 'item')} on the list`
      }
      {...selectionProps}
    />
  );
}
