import { calculateRetryDelayMs } from '../../domain/retry';
import type { Unsubscribe } from '../../platform/adapters';
import { clearTransfer, setTransfer } from '../../redux/slices/runtimeSlice';
import { RequestError } from '../api/requestError';
import type { CoreServices } from '../coreServices';

// Videos have their own limit, so that a long transfer never delays a picture or a recording.
const VIDEO_LIMITS = { concurrency: 1, retryDelayFactor: 4 };
const DEFAULT_LIMITS = { concurrency: 3, retryDelayFactor: 1 };

function getLimits(ref: string): typeof DEFAULT_LIMITS {
  return /\.(mp4|mov)$/.test(ref) ? VIDEO_LIMITS : DEFAULT_LIMITS;
}

interface Attempt {
  status: 'running' | 'delayed' | 'due';
  failureCount: number;
  cancel(): void;
}

interface TransferDirection {
  /** Lists the refs that need a transfer, most urgent first. */
  listPendingRefs(): string[];
  /** After it resolves, `ref` must no longer be pending. */
  transferFile(ref: string, signal: AbortSignal): Promise<void>;
}

/** Transfers pending files with limited concurrency, and retries each with its own backoff. */
export class TransferQueue {
  private readonly attempts = new Map<string, Attempt>();
  private readonly runs = new Set<Promise<void>>();
  private startCount = 0;

  constructor(
    private readonly services: CoreServices,
    private readonly direction: TransferDirection,
  ) {}

  /** The screens and a background refresh can both start the queue. Running transfers outlive a stop. */
  start(): Unsubscribe {
    this.startCount += 1;
    this.retryTransfers();
    return () => {
      this.startCount -= 1;
    };
  }

  /** Starts pending transfers and cancels those that are no longer pending. */
  refreshTransfers(): void {
    const pendingRefs = this.direction.listPendingRefs();
    for (const ref of this.attempts.keys()) {
      if (!pendingRefs.includes(ref)) {
        this.removeAttempt(ref);
      }
    }
    for (const ref of pendingRefs) {
      if (this.canStartAttempt(ref)) {
        const run = this.runAttempt(ref).finally(() => this.runs.delete(run));
        this.runs.add(run);
      }
    }
  }

  /** Ends the retry delays of `refs`. */
  retryTransfers(refs = [...this.attempts.keys()]): void {
    for (const ref of refs) {
      const attempt = this.attempts.get(ref);
      if (attempt?.status === 'delayed') {
        attempt.cancel();
        attempt.status = 'due';
      }
    }
    this.refreshTransfers();
  }

  /** Resolves when every pending transfer has finished or failed. */
  async waitUntilIdle(): Promise<void> {
    while (this.runs.size > 0) {
      await Promise.all([...this.runs]);
    }
  }

  private listRunningRefs(): string[] {
    return [...this.attempts].flatMap(([ref, { status }]) =>
      status === 'running' ? ref : [],
    );
  }

  private canStartAttempt(ref: string): boolean {
    const limits = getLimits(ref);
    return (
      this.startCount > 0 &&
      (this.attempts.get(ref)?.status ?? 'due') === 'due' &&
      this.listRunningRefs().filter(
        runningRef => getLimits(runningRef) === limits,
      ).length < limits.concurrency
    );
  }

  private removeAttempt(ref: string): void {
    this.attempts.get(ref)?.cancel();
    this.attempts.delete(ref);
    this.services.store.dispatch(clearTransfer(ref));
  }

  private async runAttempt(ref: string): Promise<void> {
    const controller = new AbortController();
    const failureCount = this.attempts.get(ref)?.failureCount ?? 0;
    this.attempts.set(ref, {
      status: 'running',
      failureCount,
      cancel: () => controller.abort(),
    });
    const [result] = await Promise.allSettled([
      this.direction.transferFile(ref, controller.signal),
    ]);
    if (controller.signal.aborted) {
      return;
    }
    if (result.status === 'rejected') {
      this.scheduleRetry(ref, failureCount + 1, result.reason);
    } else {
      this.removeAttempt(ref);
    }
    this.refreshTransfers();
  }

  private scheduleRetry(
    ref: string,
    failureCount: number,
    error: unknown,
  ): void {
    const { store, adapters } = this.services;
    if (!(error instanceof RequestError) && failureCount === 1) {
      adapters.crashReporter.reportError(error);
    }
    const errorCode =
      error instanceof RequestError ? error.code : 'transfer_failed';
    const delayMs =
      calculateRetryDelayMs(failureCount, Math.random()) *
      getLimits(ref).retryDelayFactor;
    const timer = setTimeout(() => this.retryTransfers([ref]), delayMs);
    this.attempts.set(ref, {
      status: 'delayed',
      failureCount,
      cancel: () => clearTimeout(timer),
    });
    store.dispatch(setTransfer({ ref, percent: 0, errorCode }));
  }
}
