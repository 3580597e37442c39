import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button/Button';
import { ListRow } from '../../components/ListRow/ListRow';
import { formatCount } from '../../domain/formatting';
import { NewOwnerSheet } from './NewOwnerSheet';
import type { OwnedTeam } from './ownedTeams';

export function OwnedTeamRow({ team }: { team: OwnedTeam }): ReactNode {
  const navigation = useNavigation();
  const [isTransferring, setIsTransferring] = useState(false);

  return (
    <>
      <ListRow
        icon={Trash}
        isDestructive
        title={team.name}
        description={`${formatCount(team.consumerCount, 'person', 'people')} · ${formatCount(team.otherMembers.length, 'other member')}`}
      />
      {team.otherMembers.length > 0 ? (
        <Button
          variant="secondary"
          icon={Crown}
          label="Transfer to a member"
          onPress={() => setIsTransferring(true)}
        />
      ) : (
        <Button
          variant="secondary"
          icon={UserPlus}
          label="Invite someone to take over"
          onPress={() => navigation.navigate('Invite', { team })}
        />
      )}
      {isTransferring && (
        <NewOwnerSheet team={team} onClose={() => setIsTransferring(false)} />
      )}
    </>
  );
}
