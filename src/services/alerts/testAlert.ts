import { SECOND_MS } from '../../domain/time';
import type { PlatformAdapters } from '../../platform/adapters';

export const TEST_ALERT_DELAY_SECONDS = 5;

// The scheduler cancels unplanned ids that start with ALERT_ID_PREFIX.
const TEST_ALERT_ID = 'test-alert';

/** Uses a scheduled trigger, as a task's alert does. */
export async function scheduleTestAlert({
  notifications,
  clock,
}: PlatformAdapters): Promise<void> {
  // Android plays no sound for a notification that replaces a displayed one.
  await notifications.cancelNotification(TEST_ALERT_ID);
  await notifications.scheduleNotification({
    id: TEST_ALERT_ID,
    timestamp: clock.getTime() + TEST_ALERT_DELAY_SECONDS * SECOND_MS,
    title: 'Test alert',
    body: 'This is how a Steplark alert looks and sounds.',
  });
}
