const PAGE_SIZE = 200;

/** Includes tombstones. Newest first. */
export function listTeamMessages(server, teamId) {
  return Object.values(server.tables.messages)
    .filter(message => message.team_id === teamId)
    .sort((first, second) => second.sequence - first.sequence);
}

/** Returns a new message's entry with the columns that the server sets. */
export function addMessageColumns(server, { profile }, entry) {
  const [lastMessage] = listTeamMessages(server, entry.team_id);
  const columns = {
    author_id: profile.id,
    author_name: profile.display_name,
    sent_at: new Date().toISOString(),
    sequence: (lastMessage?.sequence ?? 0) + 1,
  };
  return { ...entry, payload: { ...entry.payload, ...columns } };
}

export const MESSAGE_ROUTES = {
  'get /messages'(server, { query: { team_id, before_sequence = Infinity } }) {
    return {
      messages: listTeamMessages(server, team_id)
        .filter(message => message.sequence < before_sequence)
        .slice(0, PAGE_SIZE),
    };
  },
};
