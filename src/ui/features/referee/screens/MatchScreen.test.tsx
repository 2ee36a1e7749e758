import { downloadMatch } from '@data/matchEventLog/matchDownload';
import { buildDeviceTime, buildMatch, buildUser } from '@dev/testing/builders';
import { renderApp } from '@dev/testing/renderApp';
import { createSignedInRuntime } from '@dev/testing/testRuntime';
import { trackRenders } from '@dev/testing/trackRenders';
import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { ClockPanel } from '../components/ClockPanel';

async function openRunningMatch() {
  const runtime = await createSignedInRuntime(buildUser({ roles: ['referee'], squads: [] }));
  const { services, matchLog } = runtime;
  const setClock = seconds => (services.clock.getMonotonicTime = () => buildDeviceTime(seconds));
  setClock(10);
  await downloadMatch(runtime, 'fixture-1');
  await matchLog.recordAction(buildMatch(), { type: 'start' }, buildDeviceTime(0));
  await renderApp(services, 'Referee');
  await userEvent.press(await screen.findByRole('button', { name: 'Return to match' }));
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

  await userEvent.press(screen.getByRole('button', { name: 'Add goal for Ash' }));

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

  await userEvent.press(screen.getByRole('button', { name: 'Pause' }));

  await waitFor(() => expect(services.isKeptAwake).toBe(false));
});

it('vibrates at the end of the half', async () => {
  const { services, setClock } = await openRunningMatch();
  setClock(1199.9);

  await userEvent.press(screen.getByRole('button', { name: 'Add goal for Ash' }));

  await waitFor(() => expect(services.alarms.vibrationCount).toBeGreaterThan(0));
});
