import { setTimeout as waitForDelay } from 'node:timers/promises';
import type { Services } from '../services.js';

/** Every server process runs every job, so a job must claim its rows or be idempotent. */
export interface Job {
  name: string;
  intervalMs: number;
  run(services: Services): Promise<void>;
}

async function repeatJob(
  job: Job,
  services: Services,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await job
      .run(services)
      .catch(error =>
        services.logger.error(
          { job: job.name, stack: error.stack },
          'job failed',
        ),
      );
    // The delay rejects when the signal aborts.
    await Promise.allSettled([
      waitForDelay(job.intervalMs, undefined, { signal }),
    ]);
  }
}

/** Returns a function that stops the jobs and resolves when the running ones have ended. */
export function startJobs(
  jobs: Job[],
  services: Services,
): () => Promise<void> {
  const controller = new AbortController();
  const runs = jobs.map(job => repeatJob(job, services, controller.signal));
  return async () => {
    controller.abort();
    await Promise.all(runs);
  };
}
