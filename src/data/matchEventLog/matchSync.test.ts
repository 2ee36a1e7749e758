import {
  buildDeviceTime,
  buildDownload,
  buildFixture,
  buildMatch,
  buildSession,
  buildUser,
  TEST_USER_ID,
} from '@dev/testing/builders';
import { buildRefusal, stubRead, stubRoute } from '@dev/testing/fakeApi';
import { createSignedInRuntime, relaunchRuntime, startRuntime } from '@dev/testing/testRuntime';
import { hasUnsyncedEvents } from '@domain/match/localMatch';
import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { runBackgroundSync } from '../backgroundSync';
import { endSession, startSession } from '../session';
import { selectIsSignedIn } from '../store/sessionSlice';
import { syncAssignments } from './assignmentSync';
import { downloadMatch } from './matchDownload';
import { uploadNextBatch } from './matchUpload';

async function createRuntimeWithStartedMatches(...fixtureIds) {
  const runtime = await createSignedInRuntime();
  stubRoute('get', '/referee/matches/:id', (_body, url) =>
    HttpResponse.json(
      buildDownload({ fixture: buildFixture({ id: url.pathname.split('/').pop() }) }),
    ),
  );
  for (const id of fixtureIds) {
    await downloadMatch(runtime, id);
    await runtime.matchLog.recordAction(
      { userId: TEST_USER_ID, fixture: { id } },
      { type: 'start' },
      buildDeviceTime(0),
    );
  }
  return runtime;
}

function describeMatches({ matchLog }) {
  return Object.fromEntries(
    matchLog
      .getMatches()
      .map(match => [
        match.fixture.id,
        match.refusalCode ?? (hasUnsyncedEvents(match) ? 'unsynced' : 'synced'),
      ]),
  );
}

it('reads back every field after a relaunch', async () => {
  const runtime = await createRuntimeWithStartedMatches('a');

  const { matchLog } = await relaunchRuntime(runtime);

  expect(matchLog.getMatches()).toEqual(runtime.matchLog.getMatches());
});

it('syncs the other two of three matches when one is reassigned', async () => {
  const runtime = await createRuntimeWithStartedMatches('a', 'b', 'c');
  stubRoute('post', '/referee/events', ({ fixtureId }) =>
    fixtureId === 'b' ? buildRefusal(403, 'fixture_reassigned') : HttpResponse.json(buildFixture()),
  );

  startRuntime(runtime);

  await waitFor(() =>
    expect(describeMatches(runtime)).toEqual({ a: 'synced', b: 'fixture_reassigned', c: 'synced' }),
  );
});

it('uploads after the sign-in that follows a 401', async () => {
  const runtime = await createRuntimeWithStartedMatches('a');
  stubRoute('post', '/referee/events', () => buildRefusal(401, 'unauthenticated'));
  startRuntime(runtime);
  await waitFor(() => expect(selectIsSignedIn(runtime.store.getState())).toBe(false));
  stubRoute('post', '/referee/events', () => HttpResponse.json(buildFixture()));

  await startSession(runtime, buildSession());

  await waitFor(() => expect(describeMatches(runtime)).toEqual({ a: 'synced' }));
});

it('keeps only unsynced matches at sign-out', async () => {
  const runtime = await createRuntimeWithStartedMatches('a', 'b');
  await uploadNextBatch(runtime);

  await endSession(runtime);

  expect(describeMatches(runtime)).toEqual({ b: 'unsynced' });
});

it("does not upload another referee's events", async () => {
  const runtime = await createRuntimeWithStartedMatches('a');

  await startSession(runtime, buildSession(buildUser({ id: 'user-colin' })));

  expect(await uploadNextBatch(runtime)).toBe(false);
});

it('uploads a refused match when the cause is reversed', async () => {
  const runtime = await createRuntimeWithStartedMatches('a');
  stubRoute('post', '/referee/events', () => buildRefusal(409, 'fixture_closed'));
  await uploadNextBatch(runtime);
  expect(describeMatches(runtime)).toEqual({ a: 'fixture_closed' });
  stubRoute('post', '/referee/events', () => HttpResponse.json(buildFixture()));

  await syncAssignments(runtime, []);
  await uploadNextBatch(runtime);

  expect(describeMatches(runtime)).toEqual({ a: 'synced' });
});

it('keeps the local log when a download has diverged from it', async () => {
  const runtime = await createRuntimeWithStartedMatches('fixture-1');
  const [{ events }] = runtime.matchLog.getMatches();
  stubRead(
    '/referee/matches/:id',
    buildDownload({ events: buildMatch([0, 'start'], [9, 'end']).events }),
  );

  await downloadMatch(runtime, 'fixture-1');

  expect(runtime.matchLog.getMatches()).toMatchObject([
    { events, refusalCode: 'event_log_conflict' },
  ]);
});

it('downloads only the assignments of the next 7 days', async () => {
  const runtime = await createRuntimeWithStartedMatches();

  await syncAssignments(runtime, [
    buildFixture({ id: 'soon', startsAt: '2027-04-08T09:00:00+10:00' }),
    buildFixture({ id: 'later', startsAt: '2027-04-09T09:00:00+10:00' }),
  ]);

  expect(describeMatches(runtime)).toEqual({ soon: 'synced' });
});

it('uploads with the kick-off that the log was recorded for, after the fixture moves', async () => {
  const runtime = await createRuntimeWithStartedMatches('fixture-1');
  stubRead(
    '/referee/matches/:id',
    buildDownload({ fixture: buildFixture({ startsAt: '2027-05-15T09:00:00+10:00' }) }),
  );
  const batches = stubRoute('post', '/referee/events', () => buildRefusal(409, 'fixture_closed'));
  await downloadMatch(runtime, 'fixture-1');

  await uploadNextBatch(runtime);

  expect(batches).toMatchObject([{ fixtureStartsAt: buildFixture().startsAt }]);
});

it('keeps a downloaded match read-only when a refresh finds it reassigned', async () => {
  const runtime = await createSignedInRuntime();
  await downloadMatch(runtime, 'fixture-1');
  stubRoute('get', '/referee/matches/:id', () => buildRefusal(403, 'fixture_reassigned'));

  await syncAssignments(runtime, []);

  expect(describeMatches(runtime)).toEqual({ 'fixture-1': 'fixture_reassigned' });
});

it('uploads from the background task, with no UI', async () => {
  const runtime = await createRuntimeWithStartedMatches('a', 'b');

  await runBackgroundSync({ ...runtime.services });

  expect(describeMatches(await relaunchRuntime(runtime))).toEqual({ a: 'synced', b: 'synced' });
});
