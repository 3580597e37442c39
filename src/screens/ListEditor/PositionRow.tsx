import type { ReactNode } from 'react';
import { OrderRow } from '../../components/OrderRow/OrderRow';
import type { ListItem } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectOrderedItemIds } from '../../redux/selectors/listItems';
import { moveListItem } from '../../redux/thunks/listItems';

/** Renders nothing for an item whose date has passed, which has no position. */
export function PositionRow({ item }: { item: ListItem }): ReactNode {
  const dispatch = useAppDispatch();
  const itemIds = useAppSelector(state =>
    selectOrderedItemIds(state, item.consumer_id),
  );
  if (!itemIds.includes(item.id)) {
    return null;
  }

  return (
    <OrderRow
      index={itemIds.indexOf(item.id)}
      itemCount={itemIds.length}
      onMove={offset => dispatch(moveListItem(item, offset))}
    />
  );
}
