import type { Unsubscribe } from '../platform/adapters';

/** Resolves when `subscribe` calls its listener or `signal` aborts. */
export function waitForEvent(
  subscribe: (listener: () => void) => Unsubscribe,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const unsubscribe = subscribe(finishWaiting);
    signal.addEventListener('abort', finishWaiting);
    function finishWaiting(): void {
      unsubscribe();
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    }
  });
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return signal.aborted
    ? Promise.resolve()
    : new Promise(resolve => signal.addEventListener('abort', () => resolve()));
}

export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return waitForEvent(listener => {
    const timer = setTimeout(listener, delayMs);
    return () => clearTimeout(timer);
  }, signal);
}
