import BackgroundFetch from 'react-native-background-fetch';

import type { BackgroundScheduler } from '../types';

/** The shortest interval that either platform allows. */
const INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  registerTask(task) {
    async function runTask(taskId: string): Promise<void> {
      await task().finally(() => BackgroundFetch.finish(taskId));
    }

    void BackgroundFetch.configure(
      {
        minimumFetchInterval: INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      },
      runTask,
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};
