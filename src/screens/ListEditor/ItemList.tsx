import { memo, type ReactElement, type ReactNode } from 'react';
import ReorderableList from 'react-native-reorderable-list';
import listIllustration from '../../../assets/illustrations/list.png';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useReorderGesture } from '../../hooks/useReorderGesture';
import { useAppDispatch } from '../../redux/hooks';
import { moveListItem } from '../../redux/thunks/listItems';
import {
  type EditorItem,
  type ListFilter,
  matchesListFilter,
} from './editorItems';
import { ItemRow } from './ItemRow';
import { useStyles } from './ItemList.styles';

const EMPTY_TEXTS: Record<ListFilter, { title: string; message: string }> = {
  all: {
    title: 'The list is empty',
    message: 'Tasks added from the Library show here.',
  },
  today: {
    title: 'Nothing for today',
    message: 'Items for other days are under “All items”.',
  },
  choices: {
    title: 'No choices yet',
    message: 'Open an item to offer it under Choose.',
  },
  past: {
    title: 'No past items',
    message: 'An item for one date moves here after that date.',
  },
};

interface ItemListProps {
  editorItems: EditorItem[];
  filter: ListFilter;
  /** Absent for a viewer. */
  onOpenItem?(itemId: string): void;
  header?: ReactElement;
}

export const ItemList = memo(function ItemList({
  editorItems,
  filter,
  onOpenItem,
  header,
}: ItemListProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { padding } = useContentLayout();
  const panGesture = useReorderGesture();
  const visibleItems = editorItems.filter(editorItem =>
    matchesListFilter(editorItem, filter),
  );
  const canReorder =
    onOpenItem !== undefined && filter === 'all' && visibleItems.length > 1;

  function handleReorder({ from, to }: { from: number; to: number }): void {
    const draggedItem = visibleItems[from]?.item;
    if (draggedItem) {
      dispatch(moveListItem(draggedItem, to - from));
    }
  }

  return (
    <ReorderableList
      // A keyboard must be able to scroll a read-only list.
      tabIndex={0}
      data={visibleItems}
      keyExtractor={({ item }) => item.id}
      renderItem={({ item }) => (
        <ItemRow
          editorItem={item}
          canReorder={canReorder}
          onOpen={onOpenItem}
        />
      )}
      panGesture={panGesture}
      onReorder={handleReorder}
      contentContainerStyle={[
        styles.content,
        !header && styles.withoutHeader,
        padding,
      ]}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          illustration={listIllustration}
          {...EMPTY_TEXTS[editorItems.length > 0 ? filter : 'all']}
        />
      }
    />
  );
});
