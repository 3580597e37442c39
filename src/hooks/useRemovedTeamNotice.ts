import { useEffect } from 'react';
import { showToast } from '../components/ToastHost/showToast';
import { useServices } from '../context/ServicesContext';
import { listRemovedTeams } from '../domain/teams';
import { watchState } from '../redux/watchState';

/** Tells the user when a team disappears because they left it, were removed or it was deleted. */
export function useRemovedTeamNotice(): void {
  const { store } = useServices();
  useEffect(
    () =>
      watchState(
        store,
        state => state.localCopy.teams,
        (teams, previousTeams) => {
          const [removedTeam] = listRemovedTeams(previousTeams, teams);
          if (removedTeam && store.getState().session.identity) {
            showToast(`You're no longer in ${removedTeam.name}`);
          }
        },
      ),
    [store],
  );
}
