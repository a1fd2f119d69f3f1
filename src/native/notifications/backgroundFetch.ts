import BackgroundFetch, {
  type BackgroundFetchConfig,
} from 'react-native-background-fetch';

import type {BackgroundTask} from '@sotto/lib/services/notifications';

type FetchHandler = () => Promise<void>;

const FETCH_CONFIG: BackgroundFetchConfig = {
  // In minutes. Neither platform allows less.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

/** The OS schedules fewer tasks for an app that leaves one unfinished. */
async function runTask(taskId: string, onFetch: FetchHandler): Promise<void> {
  try {
    await onFetch();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

/** Android runs `onFetch` when the app has no activity. Call this while the bundle loads. */
export function registerHeadlessFetch(onFetch: FetchHandler): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? BackgroundFetch.finish(taskId) : runTask(taskId, onFetch),
  );
}

export function createBackgroundFetch(onFetch: FetchHandler): BackgroundTask {
  return {
    async start() {
      // configure() rejects when Background App Refresh is off, which is the user's choice.
      if (
        (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE
      ) {
        await BackgroundFetch.configure(
          FETCH_CONFIG,
          taskId => runTask(taskId, onFetch),
          taskId => BackgroundFetch.finish(taskId),
        );
      }
    },
    async stop() {
      await BackgroundFetch.stop();
    },
  };
}
