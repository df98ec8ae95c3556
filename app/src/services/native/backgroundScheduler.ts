import { AppState, Platform } from 'react-native';
import BackgroundFetch, { type HeadlessEvent } from 'react-native-background-fetch';

import type { BackgroundScheduler } from '../types';

const FETCH_CONFIG = {
  // In minutes: the shortest period that Android allows. iOS ignores the other options.
  minimumFetchInterval: 15,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

export const backgroundScheduler: BackgroundScheduler = {
  registerTask(task) {
    let eventCount = 0;
    let isConfigured = false;

    async function handleEvent({ taskId, timeout }: HeadlessEvent): Promise<void> {
      eventCount += 1;
      const eventNumber = eventCount;
      try {
        if (!timeout) await task();
      } finally {
        // All events share one `taskId`, so a task that outlives its timeout would finish the next.
        if (eventNumber === eventCount) BackgroundFetch.finish(taskId);
      }
    }

    function configureFetch(): void {
      if (isConfigured) return;
      isConfigured = true;
      BackgroundFetch.configure(
        FETCH_CONFIG,
        taskId => handleEvent({ taskId, timeout: false }),
        taskId => handleEvent({ taskId, timeout: true }),
      ).catch(() => {
        // iOS rejects while Background App Refresh is disabled. The next activation retries.
        isConfigured = false;
      });
    }

    if (Platform.OS === 'android') BackgroundFetch.registerHeadlessTask(handleEvent);
    // After a background launch, iOS delivers the event only once `configure` is called, whereas
    // Android's `configure` cancels the job that started the process.
    if (Platform.OS === 'ios' || AppState.currentState === 'active') configureFetch();
    AppState.addEventListener('change', appState => {
      if (appState === 'active') configureFetch();
    });
  },
};
