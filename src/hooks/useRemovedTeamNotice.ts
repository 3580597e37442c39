import { useEffect } from 'react';
import { showToast } from '../components/ToastHost/showToast';
import { useServices } from '../context/ServicesContext';
import { listRemovedTeams } from '../domain/teams';
import {
  selectIsListRemoved,
  selectModeConsumer,
} from '../redux/selectors/session';
import { watchState } from '../redux/watchState';

/** Tells a caregiver when a team disappears because they left it, were removed or it was deleted. */
export function useRemovedTeamNotice(): void {
  const { store } = useServices();
  useEffect(
    () =>
      watchState(
        store,
        state => state.localCopy.teams,
        (teams, previousTeams) => {
          const [removedTeam] = listRemovedTeams(previousTeams, teams);
          const state = store.getState();
          const isConsumerScreen =
            selectIsListRemoved(state) || Boolean(selectModeConsumer(state));
          if (removedTeam && state.session.identity && !isConsumerScreen) {
            showToast(`You're no longer in ${removedTeam.name}`);
          }
        },
      ),
    [store],
  );
}
