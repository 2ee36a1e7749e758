import { waitFor } from '@testing-library/react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundRefresh } from './backgroundRefresh';

jest.mock('../logging');
jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const TASK_ID = 'task-1';

async function runHeadlessTask({ timeout }: { timeout: boolean }): Promise<void> {
  const task = jest.mocked(BackgroundFetch.registerHeadlessTask).mock.lastCall?.[0];
  await task?.({ taskId: TASK_ID, timeout });
}

beforeEach(() => jest.resetAllMocks());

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
