import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { backgroundScheduler } from '../../src/services/native/backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'react-native-background-fetch';

async function launchApp(platform, appState, task = jest.fn()) {
  Platform.OS = platform;
  AppState.currentState = appState;
  backgroundScheduler.registerTask(task);
  await Promise.allSettled(BackgroundFetch.configure.mock.results.map(({ value }) => value));
}

function emitAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
}

function emitFetchEvent({ timeout }) {
  const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
  return timeout ? onTimeout(TASK_ID) : onEvent(TASK_ID);
}

function emitHeadlessEvent({ timeout }) {
  return BackgroundFetch.registerHeadlessTask.mock.lastCall[0]({ taskId: TASK_ID, timeout });
}

function createPendingTask() {
  const resolvers = [];
  const task = jest.fn(() => new Promise(resolve => resolvers.push(resolve)));
  return { task, resolveFirstRun: () => resolvers[0]() };
}

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', emitFetchEvent],
  ['android', emitHeadlessEvent],
])('after a background launch on %s', (platform, emitEvent) => {
  it('finishes the event only after the task resolves', async () => {
    const { task, resolveFirstRun } = createPendingTask();
    await launchApp(platform, 'background', task);
    const eventPromise = emitEvent({ timeout: false });
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();

    resolveFirstRun();
    await eventPromise;

    expect(BackgroundFetch.finish.mock.calls).toEqual([[TASK_ID]]);
  });

  it('finishes the event when the task rejects', async () => {
    await launchApp(platform, 'background', jest.fn().mockRejectedValue(new Error('Task failed')));

    await expect(emitEvent({ timeout: false })).rejects.toThrow('Task failed');

    expect(BackgroundFetch.finish.mock.calls).toEqual([[TASK_ID]]);
  });

  it('finishes on a timeout without running the task again', async () => {
    const { task } = createPendingTask();
    await launchApp(platform, 'background', task);
    emitEvent({ timeout: false });

    await emitEvent({ timeout: true });

    expect(BackgroundFetch.finish.mock.calls).toEqual([[TASK_ID]]);
    expect(task).toHaveBeenCalledTimes(1);
  });

  it('does not finish the next event when a timed-out task resolves', async () => {
    const { task, resolveFirstRun } = createPendingTask();
    await launchApp(platform, 'background', task);
    const firstEventPromise = emitEvent({ timeout: false });
    await emitEvent({ timeout: true });
    emitEvent({ timeout: false });

    resolveFirstRun();
    await firstEventPromise;

    expect(BackgroundFetch.finish).toHaveBeenCalledTimes(1);
  });
});

it('schedules an Android job that survives termination and a reboot', async () => {
  await launchApp('android', 'active');

  expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
    enableHeadless: true,
    startOnBoot: true,
    stopOnTerminate: false,
  });
});

it('does not reschedule the Android job during a headless launch', async () => {
  await launchApp('android', 'background');

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

it('configures once when the app becomes active after a headless launch', async () => {
  await launchApp('android', 'background');

  ['active', 'background', 'active'].forEach(emitAppState);

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
});

it('retries a rejected configuration when the app becomes active', async () => {
  BackgroundFetch.configure.mockRejectedValueOnce(new Error('Background App Refresh is disabled'));
  await launchApp('ios', 'active');

  emitAppState('active');

  expect(BackgroundFetch.configure).toHaveBeenCalledTimes(2);
});
