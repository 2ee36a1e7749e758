import { test } from '../support/fixtures';
import { openThread } from '../support/threadActions';
import { captureScreen, isTablet } from './capture';

test('empty states', async ({ launchDevice, server }) => {
  await server.runSql(
    `UPDATE fixtures SET starts_at = starts_at - interval '1 year', status = replace(status, 'live', 'final'); DELETE FROM messages`,
  );
  await server.runAdmin(
    'fixtures',
    'update',
    (await server.findFixture(1)).id,
    '--referee',
    'joan@example.org',
  );
  await server.runAdmin('grades', 'create', 'Masters', '--season', '2100');
  const player = await launchDevice();
  await captureScreen(player, 'empty-fixtures', player.getText('No fixtures yet'));
  await player.signIn('player');
  await player.openTab('My Games');
  await captureScreen(player, 'empty-games', player.getText('No upcoming games'));
  await player.openTab('Referee');
  await captureScreen(player, 'empty-referee', player.getText('No matches to referee'));
  await (isTablet(player) ? player.openTab('Squad') : openThread(player));
  await captureScreen(player, 'empty-thread', player.getText('No messages yet'));
});

for (const [name, role, tab] of [
  ['games', 'player', 'My Games'],
  ['squad', 'player', 'Squad'],
  ['referee', 'referee', 'Referee'],
]) {
  test(`loading and error states of ${tab}`, async ({ launchDevice }) => {
    const device = await launchDevice();
    let failRequests;
    const failure = new Promise(resolve => (failRequests = resolve));
    await device.page.route(/\/(me\/games|squads\/|referee\/matches)/, route =>
      failure.then(() => route.abort()),
    );
    await device.signIn(role);
    await device.openTab(tab);
    await captureScreen(device, `loading-${name}`, device.page.getByRole('progressbar'));
    failRequests();
    await captureScreen(device, `error-${name}`, device.getButton('Retry'));
  });
}
