import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { Avatar } from '../../components/Avatar/Avatar';
import { Card } from '../../components/Card/Card';
import { DisplayNameSheet } from '../../components/DisplayNameSheet/DisplayNameSheet';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';
import { useAppSelector } from '../../redux/hooks';
import { selectRow } from '../../redux/selectors/rows';
import {
  selectActiveTeam,
  selectIsPairedDevice,
  selectOwnName,
} from '../../redux/selectors/session';
import type { RootState } from '../../redux/store';

function selectIdentityTexts(state: RootState): {
  name: string;
  description: string;
} {
  const { identity } = state.session;
  if (identity?.kind === 'account') {
    return { name: selectOwnName(state), description: identity.profile.email };
  }
  return {
    name:
      selectRow(state, 'consumers', identity?.consumerId)?.display_name ?? '',
    description: `This phone is paired with ${selectActiveTeam(state)?.name}`,
  };
}

export function IdentityCard(): ReactNode {
  const { name, description } = useAppSelector(
    selectIdentityTexts,
    shallowEqual,
  );
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const [isRenaming, setIsRenaming] = useState(false);
  const rowProps = {
    leading: <Avatar name={name} />,
    title: name,
    description,
  };
  return (
    <Card>
      {isPairedDevice ? (
        <ListRow {...rowProps} />
      ) : (
        <ListRow
          {...rowProps}
          aria-label={`${name}, ${description}, change your name`}
          truncatedText="description"
          trailing={<Icon icon={Pencil} color="action" />}
          onPress={() => setIsRenaming(true)}
        />
      )}
      {isRenaming && <DisplayNameSheet onClose={() => setIsRenaming(false)} />}
    </Card>
  );
}
