import { type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { ListRow } from '../../components/ListRow/ListRow';
import { NewPinSheet } from '../../components/NewPinSheet/NewPinSheet';
import type { Consumer } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectTable } from '../../redux/selectors/rows';

interface ChangePinSheetProps {
  consumers: Consumer[];
  onClose(): void;
}

/** Asks whose PIN to change, unless there is only one person. */
export function ChangePinSheet({
  consumers,
  onClose,
}: ChangePinSheetProps): ReactNode {
  const teamsById = useAppSelector(state => selectTable(state, 'teams'));
  const [selectedId, setSelectedId] = useState<string>();
  const hasChoice = consumers.length > 1;
  const consumer = hasChoice
    ? consumers.find(({ id }) => id === selectedId)
    : consumers[0];
  const pinSheet = consumer && (
    <NewPinSheet consumer={consumer} onClose={onClose} />
  );

  if (!hasChoice) {
    return pinSheet;
  }
  return (
    <BottomSheet title="Whose PIN?" onClose={onClose}>
      {consumers.map(({ id, team_id, display_name }) => (
        <ListRow
          key={id}
          leading={<Avatar name={display_name} />}
          title={display_name}
          description={teamsById[team_id]?.name}
          onPress={() => setSelectedId(id)}
        />
      ))}
      {pinSheet}
    </BottomSheet>
  );
}
