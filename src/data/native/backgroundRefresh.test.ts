import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('../logging');
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'task-1';
const STATUS_AVAILABLE = 2;

async function runHeadlessTask({ timeout }: { timeout: boolean }): Promise<void> {
  const task = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall?.[0];
  await task?.({ taskId: TASK_ID, timeout });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(BackgroundFetch.configure).mockResolvedValue(STATUS_AVAILABLE);
  jest.replaceProperty(Platform, 'OS', 'ios');
  AppState.currentState = 'background';
  jest.mocked(AppState.addEventListener).mockReturnValue({ remove: jest.fn() });
});

describe('registerBackgroundRefresh', () => {
  it('finishes a fetch event after the refresh completes', async () => {
    const completedSteps: string[] = [];
    jest.mocked(BackgroundFetch.finish).mockImplementation(() => completedSteps.push('finish'));
    registerBackgroundRefresh(async () => {
      await Promise.resolve();
      completedSteps.push('refresh');
    });

    jest.mocked(BackgroundFetch.configure).mock.lastCall?.[1](TASK_ID);

    await waitFor(() => expect(completedSteps).toEqual(['refresh', 'finish']));
  });

  it.each([
    { os: 'ios', appState: 'background', expectedCount: 1 },
    { os: 'android', appState: 'active', expectedCount: 1 },
    { os: 'android', appState: 'background', expectedCount: 0 },
  ] as const)(
    'configures $expectedCount times when $os starts in state $appState',
    ({ os, appState, expectedCount }) => {
      jest.replaceProperty(Platform, 'OS', os);
      AppState.currentState = appState;

      registerBackgroundRefresh(jest.fn());

      expect(BackgroundFetch.configure).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('configures on Android when the app becomes active', () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    registerBackgroundRefresh(jest.fn());

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });

  it('refreshes in the headless task', async () => {
    const refresh = jest.fn();
    registerBackgroundRefresh(refresh);

    await runHeadlessTask({ timeout: false });

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('finishes the task when the refresh fails', async () => {
    registerBackgroundRefresh(() => Promise.reject(new Error('Network request failed')));

    await runHeadlessTask({ timeout: false });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });

  it('finishes a timed-out headless task without refreshing', async () => {
    const refresh = jest.fn();
    registerBackgroundRefresh(refresh);

    await runHeadlessTask({ timeout: true });

    expect(refresh).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith(TASK_ID);
  });
});
