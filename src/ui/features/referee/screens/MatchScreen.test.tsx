import { downloadMatch } from '@data/matchEventLog/matchDownload';
import { startSession } from '@data/session';
import {
  buildDeviceTime,
  buildDownload,
  buildFixture,
  buildMatch,
  buildSession,
  buildUser,
} from '@dev/testing/builders';
import { buildRefusal, stubRead, stubRoute } from '@dev/testing/fakeApi';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createSignedInRuntime } from '@dev/testing/testRuntime';
import { trackRenders } from '@dev/testing/trackRenders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ClockPanel } from '../components/ClockPanel';

const REFEREE = buildUser({ roles: ['referee'], squads: [] });

async function openRunningMatch() {
  const runtime = await createSignedInRuntime(REFEREE);
  const { services, matchLog } = runtime;
  const setClock = seconds => (services.clock.getMonotonicTime = () => buildDeviceTime(seconds));
  setClock(10);
  await downloadMatch(runtime, 'fixture-1');
  await matchLog.recordAction(buildMatch(), { type: 'start' }, buildDeviceTime(0));
  await renderApp(services, 'Referee');
  await pressButton('Return to match');
  await screen.findByText('Synced');
  return { services, setClock };
}

afterEach(() => jest.restoreAllMocks());

it('shows an error and no goal when the local write fails', async () => {
  const { services } = await openRunningMatch();
  jest.spyOn(services.storage, 'setItem').mockImplementation(async key => {
    if (key === 'dev:sqlite') {
      throw new Error('disk full');
    }
  });

  await pressButton('Add goal for Ash');

  expect(await screen.findByText(/couldn't save that/)).toBeVisible();
  expect(screen.getByLabelText('Ash: 0')).toBeVisible();
});

it('re-renders only the clock on a tick', async () => {
  const { setClock } = await openRunningMatch();
  setClock(11);
  await screen.findByText('00:11');
  const countRenders = trackRenders(ClockPanel);

  setClock(12);
  await screen.findByText('00:12');

  expect(countRenders()).toEqual({ hasRenderedInside: true, outsideCount: 0 });
});

it('keeps the screen awake only while the clock runs', async () => {
  const { services } = await openRunningMatch();
  expect(services.isKeptAwake).toBe(true);

  await pressButton('Pause');

  await waitFor(() => expect(services.isKeptAwake).toBe(false));
});

it('vibrates at the end of the half', async () => {
  const { services, setClock } = await openRunningMatch();
  setClock(1199.9);

  await pressButton('Add goal for Ash');

  await waitFor(() => expect(services.alarms.vibrationCount).toBeGreaterThan(0));
});

it('schedules a notification for the end of the half', async () => {
  const { services } = await openRunningMatch();

  expect(services.alarms.scheduledAlarms).toMatchObject([{ delayMs: 1_190_000 }]);
});

it("undoes a team's latest goal with its minus button", async () => {
  const { setClock } = await openRunningMatch();
  await pressButton('Add goal for Ash');
  setClock(300);
  await pressButton('Add goal for Ash');
  await pressButton('Add goal for Birch');

  await pressButton('Remove goal for Ash');

  await screen.findByLabelText('Ash: 1');
  expect(screen.getAllByText(/′/).map(text => text.props.children)).toEqual(['5′ Birch', '1′ Ash']);
});

it('undoes an event from its row in the log', async () => {
  await openRunningMatch();

  await pressButton('Undo Kick-off');

  expect(await screen.findByText('Ready for kick-off')).toBeVisible();
});

it('says that the clock follows wall time after a reboot', async () => {
  const { services } = await openRunningMatch();

  services.clock.getMonotonicTime = () => ({ monotonicMs: 40_000, bootId: 'boot-2' });

  expect(await screen.findByText(/^The phone restarted/)).toBeVisible();
});

it('asks for confirmation to start more than an hour from kick-off', async () => {
  const { services } = await createSignedInRuntime(REFEREE);
  await renderApp(services, 'Referee');
  await pressButton(/^Ash v Birch/);

  await pressButton('Start');

  expect(await screen.findByText('Start this match now?')).toBeVisible();
});

it('shares the log of a refused match', async () => {
  const { services } = await openRunningMatch();
  stubRoute('post', '/referee/events', () => buildRefusal(403, 'fixture_reassigned'));
  await pressButton('Add goal for Ash');

  await pressButton('Share match log');

  expect(services.sharing.sharedTexts).toEqual([expect.stringContaining('1′ Ash: Goal · 1–0')]);
});

it("hides another referee's unsynced match", async () => {
  const runtime = await createSignedInRuntime(buildUser({ id: 'user-colin' }));
  await downloadMatch(runtime, 'fixture-1');
  await runtime.matchLog.recordAction(
    runtime.matchLog.getMatches()[0],
    { type: 'start' },
    buildDeviceTime(0),
  );
  stubRead('/me', REFEREE);
  stubRead('/referee/matches', []);
  await startSession(runtime, buildSession(REFEREE));

  await renderApp(runtime.services, 'Referee');

  expect(await screen.findByText('No matches to referee')).toBeVisible();
});

it('asks for confirmation to undo the end of a match', async () => {
  await openRunningMatch();
  await pressButton('End');
  await pressButton('End match');

  await pressButton('Undo Match ended');
  await pressButton('Reopen match');

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});

it("shows a player's earlier card on the Card sheet", async () => {
  await openRunningMatch();
  await pressButton('Card');
  await userEvent.press(screen.getByRole('radio', { name: 'Ruby Doyle, Picked' }));
  await pressButton('Record yellow card');

  await pressButton('Card');

  expect(screen.getByRole('radio', { name: 'Ruby Doyle, Yellow card' })).toBeVisible();
});

it('says that a read-only match is postponed', async () => {
  const { services } = await createSignedInRuntime(REFEREE);
  stubRead(
    '/referee/matches/:id',
    buildDownload({ fixture: buildFixture({ status: 'postponed' }), isClosed: true }),
  );
  await renderApp(services, 'Referee');

  await pressButton(/^Ash v Birch/);

  expect(await screen.findByText(/^This match has been postponed/)).toBeVisible();
});
