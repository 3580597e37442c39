import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { Icon } from '../Icon/Icon';
import { ListRow } from '../ListRow/ListRow';
import { MoveButtons, type MoveButtonsProps } from '../MoveButtons/MoveButtons';

/** Shows and changes an item's position. Renders nothing for the only item of a list. */
export function OrderRow(props: MoveButtonsProps): ReactNode {
  return (
    props.itemCount > 1 && (
      <ListRow
        leading={<Icon icon={ListOrdered} />}
        title="Order"
        description={`Number ${props.index + 1} of ${props.itemCount}`}
        trailing={<MoveButtons {...props} />}
      />
    )
  );
}
