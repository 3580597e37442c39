import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { MoveButtons } from '../../components/MoveButtons/MoveButtons';
import type { ListItem } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOrderedItemIds } from '../../redux/selectors/listItems';
import { moveListItem } from '../../redux/thunks/listItems';

export function PositionRow({ item }: { item: ListItem }): ReactNode {
  const dispatch = useAppDispatch();
  const itemIds = useAppSelector(state =>
    selectOrderedItemIds(state, item.consumer_id),
  );
  const index = itemIds.indexOf(item.id);
  return (
    itemIds.length > 1 && (
      <ListRow
        leading={<Icon icon={ListOrdered} />}
        title="Order"
        description={`Number ${index + 1} of ${itemIds.length}`}
        trailing={
          <MoveButtons
            index={index}
            itemCount={itemIds.length}
            onMove={offset => dispatch(moveListItem(item, offset))}
          />
        }
      />
    )
  );
}
