import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { getOptionLabel, TEAM_KIND_OPTIONS } from '../../constants/options';
import { ROLES } from '../../constants/roles';
import { useTeam } from '../../context/TeamContext';
import { formatCount } from '../../domain/formatting';
import type { Team } from '../../domain/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUnreadMessages } from '../../redux/selectors/messages';
import { selectRows } from '../../redux/selectors/rows';
import { selectOwnMembership } from '../../redux/selectors/session';
import { selectTeams } from '../../redux/selectors/teams';
import { setActiveTeam } from '../../redux/slices/sessionSlice';
import type { RootState } from '../../redux/store';
import { Avatar } from '../Avatar/Avatar';
import { BottomSheet } from '../BottomSheet/BottomSheet';
import { Button } from '../Button/Button';
import { SelectableRow } from '../SelectableRow/SelectableRow';

function selectTeamDescription(state: RootState, team: Team): string {
  const membership = selectOwnMembership(state, team.id);
  const consumers = selectRows(state, 'consumers').filter(
    consumer => consumer.team_id === team.id,
  );
  const unreadCount = selectUnreadMessages(state, team.id).length;
  return [
    getOptionLabel(TEAM_KIND_OPTIONS, team.kind),
    formatCount(consumers.length, 'person', 'people'),
    membership && ROLES[membership.role].label,
    unreadCount > 0 && formatCount(unreadCount, 'new message'),
  ]
    .filter(Boolean)
    .join(' · ');
}

function TeamOption({
  team,
  onPress,
}: {
  team: Team;
  onPress(): void;
}): ReactNode {
  const activeTeam = useTeam();
  const description = useAppSelector(state =>
    selectTeamDescription(state, team),
  );
  return (
    <SelectableRow
      role="radio"
      leading={<Avatar name={team.name} />}
      title={team.name}
      description={description}
      isSelected={team.id === activeTeam.id}
      onPress={onPress}
    />
  );
}

export function TeamSwitcherSheet({ onClose }: { onClose(): void }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const teams = useAppSelector(selectTeams);

  function switchTeam(team: Team): void {
    onClose();
    dispatch(setActiveTeam(team.id));
  }

  function openNewTeam(): void {
    onClose();
    navigation.navigate('NewTeam');
  }

  return (
    <BottomSheet
      title="Your teams"
      onClose={onClose}
      footer={
        <Button
          variant="outline"
          icon={Plus}
          label="New team"
          onPress={openNewTeam}
        />
      }
    >
      {teams.map(team => (
        <TeamOption
          key={team.id}
          team={team}
          onPress={() => switchTeam(team)}
        />
      ))}
    </BottomSheet>
  );
}
