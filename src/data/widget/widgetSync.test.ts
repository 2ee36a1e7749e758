import { WIDGET_SNAPSHOT_KEY } from '@dev/fakes/fakeServices';
import { stubRead, stubRoute } from '@dev/testing/fakeApi';
import { createSignedInRuntime } from '@dev/testing/testRuntime';
import { HttpResponse } from 'msw';

import sample from '../../../docs/widget-snapshot.json';
import { endSession } from '../session';
import { refreshWidget } from './widgetSync';

function toServerEntry({ fixtureId, startsAt, venue, opponent }) {
  return { fixtureId, startsAt, venue, opponent };
}

async function createRuntimeWithSnapshot() {
  const runtime = await createSignedInRuntime();
  stubRead('/me/snapshot', {
    savedAt: sample.savedAt,
    upcomingGames: sample.upcomingGames.map(toServerEntry),
    upcomingRefMatches: sample.upcomingRefMatches.map(toServerEntry),
  });
  await refreshWidget(runtime.services);
  return runtime;
}

async function readSnapshot({ services }) {
  return JSON.parse(await services.storage.getItem(WIDGET_SNAPSHOT_KEY));
}

it('writes the format that the native widgets read', async () => {
  expect(await readSnapshot(await createRuntimeWithSnapshot())).toEqual(sample);
});

it('expires a game 2 hours after its kick-off', async () => {
  const { nextGame } = await readSnapshot(await createRuntimeWithSnapshot());

  expect(nextGame.expiresAtMs).toBe(Date.parse('2027-04-03T11:00:00+11:00'));
});

it('keeps the old file when a refresh fails', async () => {
  const runtime = await createRuntimeWithSnapshot();
  stubRoute('get', '/me/snapshot', () => HttpResponse.error());

  await refreshWidget(runtime.services);

  expect(await readSnapshot(runtime)).toEqual(sample);
});

it('refreshes from the stored token in a headless launch', async () => {
  const runtime = await createRuntimeWithSnapshot();
  await runtime.services.widget.clearSnapshot();

  await refreshWidget({ ...runtime.services });

  expect(await readSnapshot(runtime)).toEqual(sample);
});

it('clears the file at sign-out', async () => {
  const runtime = await createRuntimeWithSnapshot();

  await endSession(runtime);

  expect(await readSnapshot(runtime)).toBeNull();
});
