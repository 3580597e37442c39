import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { Avatar } from '../../components/Avatar/Avatar';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useAppSelector } from '../../redux/hooks';
import { selectConsumerRows } from '../../redux/selectors/rows';
import { selectTeamConsumers } from '../../redux/selectors/session';

export function UnpairedPeople({
  onSelect,
}: {
  onSelect(consumerId: string): void;
}): ReactNode {
  const consumers = useAppSelector(
    state =>
      selectTeamConsumers(state).filter(
        ({ id }) => selectConsumerRows(state, 'devices', id).length === 0,
      ),
    shallowEqual,
  );
  return (
    consumers.length > 0 && (
      <>
        <SectionHeader title="Pair the next phone" />
        <RowGroup>
          {consumers.map(({ id, display_name }) => (
            <ListRow
              key={id}
              leading={<Avatar name={display_name} size={44} />}
              title={display_name}
              description="No phone yet"
              onPress={() => onSelect(id)}
            />
          ))}
        </RowGroup>
      </>
    )
  );
}
