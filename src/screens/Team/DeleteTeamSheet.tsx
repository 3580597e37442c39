import type { ReactNode } from 'react';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet/ConfirmRequestSheet';
import { useServices } from '../../context/ServicesContext';
import { useTeam } from '../../context/TeamContext';
import { formatNames } from '../../domain/formatting';
import { getTeamNoun } from '../../domain/teams';
import { useAppSelector } from '../../redux/hooks';
import { selectTeamConsumers } from '../../redux/selectors/session';

export function DeleteTeamSheet({ onClose }: { onClose(): void }): ReactNode {
  const { api } = useServices();
  const team = useTeam();
  const consumers = useAppSelector(selectTeamConsumers);
  const peopleNote =
    consumers.length > 0
      ? `Alerts stop for ${formatNames(consumers)}, and their lists and history are deleted. `
      : '';
  return (
    <ConfirmRequestSheet
      title={`Delete ${team.name}?`}
      message={`${peopleNote}Every member loses the ${getTeamNoun(team)}'s tasks, messages and files. This can't be undone.`}
      confirmLabel="Delete"
      sendRequest={() =>
        api.sendRequest('delete', '/teams/{team_id}', {
          path: { team_id: team.id },
        })
      }
      onClose={onClose}
    />
  );
}
