import { SYNCED_MESSAGE_COUNT } from '../../constants/limits';
import { selectUnreadMessages } from '../../redux/selectors/messages';
import { selectActiveTeam } from '../../redux/selectors/session';
import type { RootState } from '../../redux/store';

const MAX_BADGE_COUNT = SYNCED_MESSAGE_COUNT - 1;

export function selectUnreadBadge(state: RootState): string | undefined {
  const team = selectActiveTeam(state);
  const unreadCount = team ? selectUnreadMessages(state, team.id).length : 0;
  if (unreadCount === 0) {
    return undefined;
  }
  return unreadCount > MAX_BADGE_COUNT
    ? `${MAX_BADGE_COUNT}+`
    : String(unreadCount);
}
