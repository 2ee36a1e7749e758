import { ignoreApiError } from '@data/api/apiError';
import { downloadMatch } from '@data/matchEventLog/matchDownload';
import { uploadNextBatch } from '@data/matchEventLog/matchUpload';
import { loadRuntime } from '@data/runtime';
import { startSession } from '@data/session';
import { createFakeServices } from '@dev/fakes/fakeServices';
import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { buildDeviceTime } from '@dev/testing/builders';
import { computeMatchState, getMatchStatus } from '@domain/match/matchState';
import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

const SEED_COUNT = 25;
const ACTION_COUNT = 80;
const realFetch = fetch;

/** Returns a function that picks list items with a seeded Lehmer generator. */
function createPicker(seed) {
  let state = seed;
  return items => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length];
  };
}

function pickAction(pickItem, events) {
  const goal = { type: 'goal', team: pickItem(['home', 'away']) };
  return pickItem([
    goal,
    goal,
    { ...goal, type: 'card', cardColour: pickItem(['yellow', 'red', 'blue']), playerLabel: '#7' },
    { type: pickItem(['start', 'resume']) },
    { type: pickItem(['start', 'pause', 'pause', 'halftime', 'end']) },
    { type: 'undo', targetEventId: pickItem([pickItem(events), events.at(-1)])?.id },
  ]);
}

function createFaultyFetch(pickItem) {
  return async request => {
    const fault = pickItem(['none', 'lostRequest', 'lostResponse', 'duplicate']);
    if (fault === 'lostResponse' || fault === 'duplicate') {
      await realFetch(request.clone());
    }
    if (fault === 'lostRequest' || fault === 'lostResponse') {
      throw new TypeError('Network request failed');
    }
    return realFetch(request);
  };
}

test.afterEach(() => {
  globalThis.fetch = realFetch;
});

test("any batching, resending or lost response leaves the server with the app's score", async ({
  server,
}) => {
  const rows = Array.from(
    { length: SEED_COUNT },
    (_value, index) => `${index + 1},2090-01-01 9:00,Ash,Birch,helen@example.org`,
  );
  await server.importFixtures(
    'Property',
    ['round,date,home,away,referee_email', ...rows].join('\n'),
  );
  const grade = (await server.getJson('/grades')).find(({ name }) => name === 'Property');
  const session = await server.logIn('referee');

  for (const { id, round: seed } of await server.getJson(`/fixtures?gradeId=${grade.id}`)) {
    const pickItem = createPicker(seed);
    const runtime = await loadRuntime(createFakeServices(server.url, createMemoryStorage()));
    await startSession(runtime, session);
    await downloadMatch(runtime, id);
    const getMatch = () => runtime.matchLog.getMatches()[0];

    globalThis.fetch = createFaultyFetch(pickItem);
    for (let index = 0; index < ACTION_COUNT; index += 1) {
      await runtime.matchLog.recordAction(
        getMatch(),
        pickAction(pickItem, getMatch().events),
        buildDeviceTime(index * 10),
      );
      if (pickItem([true, false, false, false])) {
        await uploadNextBatch(runtime).catch(ignoreApiError);
      }
    }
    globalThis.fetch = realFetch;
    await uploadNextBatch(runtime);

    const expected = computeMatchState(getMatch().events);
    const { status, homeScore, awayScore } = await server.getJson(`/fixtures/${id}`);
    expect([status, homeScore, awayScore], `seed ${seed}`).toEqual(
      expected.phase === 'notStarted'
        ? ['scheduled', null, null]
        : [getMatchStatus(expected), expected.score.home, expected.score.away],
    );
  }
});
