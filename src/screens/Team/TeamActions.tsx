import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet/ConfirmRequestSheet';
import { ListRow } from '../../components/ListRow/ListRow';
import { RenameSheet } from '../../components/RenameSheet/RenameSheet';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { useServices } from '../../context/ServicesContext';
import { useTeam } from '../../context/TeamContext';
import { formatCount } from '../../domain/formatting';
import { getTeamNoun } from '../../domain/teams';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentEntries } from '../../redux/selectors/outbox';
import { selectOwnMembership } from '../../redux/selectors/session';
import { DeleteTeamSheet } from './DeleteTeamSheet';
import { removeMember } from './members';

export function TeamActions(): ReactNode {
  const { api } = useServices();
  const team = useTeam();
  const membership = useAppSelector(selectOwnMembership);
  const unsentCount = useAppSelector(
    state =>
      selectUnsentEntries(state).filter(entry => entry.team_id === team.id)
        .length,
  );
  const [openSheet, setOpenSheet] = useState<
    'rename' | 'leave' | 'delete' | null
  >(null);
  const noun = getTeamNoun(team);
  const isOwner = membership?.role === 'owner';
  const unsentNote =
    unsentCount > 0
      ? ` ${formatCount(unsentCount, 'unsent change')} will be lost.`
      : '';

  return (
    <>
      <SectionHeader title={`This ${noun}`} />
      <RowGroup>
        {isOwner && (
          <ListRow
            icon={Pencil}
            title={`Rename ${noun}`}
            description={team.name}
            onPress={() => setOpenSheet('rename')}
          />
        )}
        <ListRow
          icon={LogOut}
          title={`Leave ${noun}`}
          description={
            isOwner ? 'First make another member the owner' : undefined
          }
          isDestructive={!isOwner}
          onPress={isOwner ? undefined : () => setOpenSheet('leave')}
        />
        {isOwner && (
          <ListRow
            icon={Trash2}
            title={`Delete ${noun}`}
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </RowGroup>
      {openSheet === 'delete' && (
        <DeleteTeamSheet onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'rename' && (
        <RenameSheet
          title={`Rename ${noun}`}
          initialName={team.name}
          saveName={name =>
            api.sendRequest('patch', '/teams/{team_id}', {
              path: { team_id: team.id },
              body: { name },
            })
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'leave' && membership && (
        <ConfirmRequestSheet
          title={`Leave ${team.name}?`}
          message={`Its lists and alerts are deleted from this phone. To come back, you'll need a new invitation.${unsentNote}`}
          confirmLabel="Leave"
          sendRequest={() => removeMember(api, membership)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
