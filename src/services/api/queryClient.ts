import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { CrashReporterAdapter } from '../../platform/adapters';
import { UserError } from './errorMessages';
import { RequestError } from './requestError';

export function createQueryClient(
  crashReporter: CrashReporterAdapter,
): QueryClient {
  // React Query catches every error, so the global handler never receives one.
  function reportUnexpectedError(error: Error): void {
    if (!(error instanceof RequestError || error instanceof UserError)) {
      crashReporter.reportError(error);
    }
  }

  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    // A request fails at once, also offline, so that the screen can name the cause and offer a retry.
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}
