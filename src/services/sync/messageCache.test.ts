import { QueryClient } from '@tanstack/react-query';
import { buildMessages, START_TIME, TEAM_ID } from '../../../test/factories';
import { MESSAGES_QUERY_KEY, updateMessageCache } from './messageCache';

test('a synced tombstone replaces its message in a cached page', () => {
  const queryClient = new QueryClient();
  const queryKey = [MESSAGES_QUERY_KEY, TEAM_ID];
  const [keptMessage, deletedMessage] = buildMessages(1, 2);
  const tombstone = { ...deletedMessage, body: '', deleted_at: START_TIME };
  queryClient.setQueryData(queryKey, {
    pages: [[keptMessage, deletedMessage]],
  });

  updateMessageCache(queryClient, [{ rows: { messages: [tombstone] } }]);

  expect(queryClient.getQueryData(queryKey).pages).toEqual([
    [keptMessage, tombstone],
  ]);
});
