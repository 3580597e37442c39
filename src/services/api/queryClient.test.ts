import { MutationObserver } from '@tanstack/react-query';
import { UserError } from './errorMessages';
import { createQueryClient } from './queryClient';
import { RequestError } from './requestError';

describe.each([
  ['query', (client, queryFn) => client.fetchQuery({ queryKey: [], queryFn })],
  [
    'mutation',
    (client, mutationFn) =>
      new MutationObserver(client, { mutationFn }).mutate(),
  ],
])('a failed %s', (_kind, runOperation) => {
  async function listReportedErrors(error) {
    const reportError = jest.fn();
    await expect(
      runOperation(createQueryClient({ reportError }), () =>
        Promise.reject(error),
      ),
    ).rejects.toBe(error);
    return reportError.mock.calls.flat();
  }

  test('reports an unexpected error', async () => {
    const error = new TypeError('undefined is not a function');

    expect(await listReportedErrors(error)).toEqual([error]);
  });

  test.each([
    new RequestError('unreachable', 'Network Error'),
    new UserError('This file is empty.'),
  ])('does not report the expected error "%s"', async error => {
    expect(await listReportedErrors(error)).toEqual([]);
  });
});
