const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Capped exponential backoff. `random`, from 0 to 1, picks a value in its upper half. */
export function calculateRetryDelayMs(
  failureCount: number,
  random: number,
): number {
  const delayMs = Math.min(
    INITIAL_DELAY_MS * 2 ** (failureCount - 1),
    MAX_DELAY_MS,
  );
  return (delayMs * (1 + random)) / 2;
}
