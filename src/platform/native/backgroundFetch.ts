import BackgroundFetch from 'react-native-background-fetch';

// The shortest interval that either platform accepts.
const FETCH_INTERVAL_MINUTES = 15;

/** Runs `onFetch` periodically, also offline. On Android it survives termination and reboot. */
export async function registerBackgroundFetch(
  onFetch: () => Promise<void>,
): Promise<void> {
  async function runTask(taskId: string): Promise<void> {
    try {
      await onFetch();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: FETCH_INTERVAL_MINUTES,
        enableHeadless: true,
        startOnBoot: true,
        stopOnTerminate: false,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    );
  } catch (error) {
    // iOS rejects while Background App Refresh is off, which is a user setting and not a fault.
    if ((await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE) {
      throw error;
    }
  }
}
