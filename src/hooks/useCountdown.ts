import { useEffect, useReducer } from 'react';
import { useServices } from '../context/ServicesContext';
import { SECOND_MS } from '../domain/time';

/** Returns the seconds left of a period. It is 0 without `startTime`, or when the clock was set back before it. */
export function useCountdown(
  startTime: number | null,
  durationMs: number,
): number {
  const { clock } = useServices().adapters;
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  const elapsedMs =
    startTime === null ? durationMs : clock.getTime() - startTime;
  const remainingMs = elapsedMs < 0 ? 0 : Math.max(durationMs - elapsedMs, 0);

  useEffect(() => {
    if (remainingMs > 0) {
      const timer = setTimeout(
        forceRender,
        remainingMs % SECOND_MS || SECOND_MS,
      );
      return () => clearTimeout(timer);
    }
  });

  return Math.ceil(remainingMs / SECOND_MS);
}
