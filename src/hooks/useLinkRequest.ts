import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';

/** Asks the server to e-mail a sign-in link and code to the given address. */
export function useLinkRequest(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: email =>
      api.sendRequest('post', '/auth/link', { body: { email } }),
  });
}
