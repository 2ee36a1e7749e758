import { buildFixture, buildSession, buildUser, TEST_USER_ID } from '@dev/testing/builders';
import { buildRefusal, stubRoute } from '@dev/testing/fakeApi';
import { createSignedInRuntime, relaunchRuntime, startRuntime } from '@dev/testing/testRuntime';
import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { startSession } from '../session';
import { sessionExpired } from '../store/sessionSlice';

function buildAnswer(overrides = {}) {
  return {
    fixtureId: 'fixture-1',
    fixtureStartsAt: buildFixture().startsAt,
    personKind: 'user',
    personId: TEST_USER_ID,
    answer: 'yes',
    answeredAt: '2027-04-01T00:00:00.000Z',
    ...overrides,
  };
}

async function createRuntimeWithAnswer() {
  const runtime = await createSignedInRuntime();
  await runtime.queues.answers.enqueueItem(buildAnswer());
  return { ...runtime, queue: runtime.queues.answers };
}

afterEach(() => jest.useRealTimers());

it('replaces a queued answer for the same person and fixture', async () => {
  const { queue } = await createRuntimeWithAnswer();

  await queue.enqueueItem(buildAnswer({ answer: 'no' }));

  expect(queue.getItems()).toEqual([buildAnswer({ answer: 'no' })]);
});

it('keeps an answer that was given while the earlier one was being sent', async () => {
  const { queue } = await createRuntimeWithAnswer();
  stubRoute('put', '/availability', async body => {
    await queue.enqueueItem(buildAnswer({ answer: 'no' }));
    return HttpResponse.json(body);
  });

  await queue.syncNext();

  expect(queue.getItems()).toEqual([buildAnswer({ answer: 'no' })]);
});

it('sends stored answers in order after a relaunch', async () => {
  const runtime = await createRuntimeWithAnswer();
  await runtime.queue.enqueueItem(buildAnswer({ fixtureId: 'fixture-2' }));
  const bodies = stubRoute('put', '/availability', body => HttpResponse.json(body));

  startRuntime(await relaunchRuntime(runtime));

  await waitFor(() =>
    expect(bodies.map(body => body.fixtureId)).toEqual(['fixture-1', 'fixture-2']),
  );
});

it('does not show an answer that could not be stored', async () => {
  const { queues, services } = await createSignedInRuntime();
  jest.spyOn(services.storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));

  await expect(queues.answers.enqueueItem(buildAnswer())).rejects.toThrow('disk full');

  expect(queues.answers.getItems()).toEqual([]);
});

it.each([
  ['a network error', () => HttpResponse.error()],
  ['a 401', () => buildRefusal(401, 'unauthenticated')],
  ['a 429', () => buildRefusal(429, 'rate_limited')],
  ['a 500', () => buildRefusal(500, 'internal_error')],
  ["a captive portal's page", () => HttpResponse.html('<p>Log in to Wi-Fi</p>')],
  ["a proxy's 403", () => HttpResponse.json({ error: 'blocked' }, { status: 403 })],
  ['an empty 200', () => HttpResponse.text('')],
])('keeps the answer after %s', async (_description, respond) => {
  const { queue } = await createRuntimeWithAnswer();
  stubRoute('put', '/availability', respond);

  await expect(queue.syncNext()).rejects.toBeDefined();

  expect(queue.getItems()).toHaveLength(1);
});

it('times out after 15 seconds', async () => {
  const { queue } = await createRuntimeWithAnswer();
  stubRoute('put', '/availability', () => new Promise(jest.fn()));
  const handleFailure = jest.fn();
  jest.useFakeTimers();

  queue.syncNext().catch(handleFailure);

  await jest.advanceTimersByTimeAsync(14_900);
  expect(handleFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(200);
  expect(handleFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'network_error' }));
});

it('replaces a refused answer with a notice', async () => {
  const { queue, store } = await createRuntimeWithAnswer();
  stubRoute('put', '/availability', () => buildRefusal(409, 'availability_locked'));

  await queue.syncNext();

  expect(queue.getItems()).toEqual([]);
  expect(store.getState().notices.items).toMatchObject([{ errorCode: 'availability_locked' }]);
});

it.each([
  ['the same user', TEST_USER_ID, 1],
  ['another user', 'user-colin', 0],
])(
  'after a 401 and a sign-in by %s, keeps only their answers',
  async (_description, id, expectedCount) => {
    const runtime = await createRuntimeWithAnswer();
    runtime.store.dispatch(sessionExpired());

    await startSession(runtime, buildSession(buildUser({ id })));

    expect(runtime.queue.getItems()).toHaveLength(expectedCount);
  },
);
