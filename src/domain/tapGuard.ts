export const REPEATED_TAP_INTERVAL_MS = 600;

/**
 * Makes a burst of taps act once. The guard is shared by all controls, so the rest of a burst
 * cannot reach a control that moves under the finger.
 */
export class TapGuard {
  private lastTapTime = -Infinity;

  constructor(private readonly getTime: () => number) {}

  /** Returns false for a tap that continues a burst. Only a tap that changes the layout starts one. */
  acceptTap({ changesLayout }: { changesLayout: boolean }): boolean {
    const now = this.getTime();
    const isRepeated =
      Math.abs(now - this.lastTapTime) < REPEATED_TAP_INTERVAL_MS;
    if (isRepeated || changesLayout) {
      this.lastTapTime = now;
    }
    return !isRepeated;
  }
}
