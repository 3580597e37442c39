import { createSelector } from '@reduxjs/toolkit';
import { formatList } from '../../domain/formatting';
import type { RootState } from '../store';
import { selectRows } from './rows';
import { selectIsSelf } from './self';
import { selectPhoneUsers } from './session';
import { selectTeams } from './teams';

/** Returns the people of every team, ordered by name. */
const selectSortedConsumers = createSelector(
  [(state: RootState) => selectRows(state, 'consumers')],
  consumers =>
    [...consumers].sort((first, second) =>
      first.display_name.localeCompare(second.display_name),
    ),
);

/** A viewer's copy of a person has no pin_hash. */
export const selectEditableConsumers = createSelector(
  [selectSortedConsumers],
  consumers => consumers.filter(consumer => consumer.pin_hash !== null),
);

/** Returns each team that has people, with its people. */
export const selectConsumerGroups = createSelector(
  [selectTeams, selectSortedConsumers],
  (teams, consumers) =>
    teams
      .map(team => ({
        team,
        consumers: consumers.filter(consumer => consumer.team_id === team.id),
      }))
      .filter(group => group.consumers.length > 0),
);

/** Returns "Maya and Walter", "you", or "" when nobody uses this phone. */
export function selectPhoneUserList(state: RootState): string {
  return formatList(
    selectPhoneUsers(state).map(consumer =>
      selectIsSelf(state, consumer) ? 'you' : consumer.display_name,
    ),
  );
}
