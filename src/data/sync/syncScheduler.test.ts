import { SyncScheduler } from './syncScheduler';

const networkError = { code: 'network_error', message: 'offline' };

function startScheduler(...sources) {
  const scheduler = new SyncScheduler();
  sources.forEach(source => scheduler.addSource(source));
  scheduler.setEnabled(true);
  return scheduler;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('doubles the retry delay up to 30 s', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const startMs = Date.now();
  const attemptSeconds = [];
  startScheduler({
    syncNext: () => {
      attemptSeconds.push((Date.now() - startMs) / 1000);
      return Promise.reject(networkError);
    },
  });

  await jest.advanceTimersByTimeAsync(100_000);

  random.mockRestore();
  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

it('flushes one source while another is blocked', async () => {
  const syncNext = jest.fn().mockResolvedValueOnce(true).mockResolvedValue(false);
  startScheduler({ syncNext: () => new Promise(jest.fn()) }, { syncNext });

  await jest.advanceTimersByTimeAsync(0);

  expect(syncNext).toHaveBeenCalledTimes(2);
});

it('stops retrying while disabled', async () => {
  const syncNext = jest.fn().mockRejectedValue(networkError);
  startScheduler({ syncNext }).setEnabled(false);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(syncNext).toHaveBeenCalledTimes(1);
});

it('flushes once, 150 ms after the last of several scheduled flushes', async () => {
  const scheduler = new SyncScheduler();
  const source = { syncNext: jest.fn().mockResolvedValue(false) };
  scheduler.setEnabled(true);
  scheduler.addSource(source);

  scheduler.scheduleFlush(source);
  scheduler.scheduleFlush(source);

  await jest.advanceTimersByTimeAsync(149);
  expect(source.syncNext).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(source.syncNext).toHaveBeenCalledTimes(1);
});
