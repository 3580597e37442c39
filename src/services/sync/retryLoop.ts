import { calculateRetryDelayMs } from '../../domain/retry';
import { waitForDelay } from '../waiting';

/** Repeats an operation until stopped, with backoff after each failure. */
export class RetryLoop {
  private controller = new AbortController();

  constructor(
    /** `followsSuccess` is false after a restart or a failure. */
    private readonly runOperation: (
      signal: AbortSignal,
      followsSuccess: boolean,
    ) => Promise<void>,
    private readonly handleError: (error: unknown) => void,
  ) {}

  /** Cancels the current operation or delay and runs the operation now. */
  restart(): void {
    this.stop();
    this.controller = new AbortController();
    void this.runUntilAborted(this.controller.signal);
  }

  stop(): void {
    this.controller.abort();
  }

  private async runUntilAborted(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    let followsSuccess = false;
    while (!signal.aborted) {
      try {
        await this.runOperation(signal, followsSuccess);
        failureCount = 0;
        followsSuccess = true;
      } catch (error) {
        if (!signal.aborted) {
          this.handleError(error);
        }
        failureCount += 1;
        followsSuccess = false;
        await waitForDelay(
          calculateRetryDelayMs(failureCount, Math.random()),
          signal,
        );
      }
    }
  }
}
