import BackgroundFetch from 'react-native-background-fetch';

/** Datasets are fetched at most every 6 h; a shorter interval only lets the system find a slot sooner. */
const MINIMUM_INTERVAL_MINUTES = 180;

/** Runs `task` when the system grants background time, on Android after termination too. */
export function registerBackgroundRefresh(task: () => Promise<void>): void {
  async function runTask(taskId: string): Promise<void> {
    try {
      await task();
    } finally {
      // The system throttles an app that leaves a task unfinished.
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId),
  );

  BackgroundFetch.configure(
    {
      minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    },
    runTask,
    taskId => BackgroundFetch.finish(taskId),
    // iOS rejects when the user has turned Background App Refresh off.
  ).catch(status => console.warn('Background refresh is unavailable', status));
}
