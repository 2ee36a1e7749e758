import { randomUUID } from 'node:crypto';

import { test } from '../support/fixtures';
import { captureScreen, showThread } from './capture';

/** Holds the requests that match `pattern`, and returns the function that aborts them. */
async function holdRequestsUntilFailure(device, pattern) {
  let failRequests;
  const failure = new Promise(resolve => (failRequests = resolve));
  await device.page.route(pattern, route => failure.then(() => route.abort()));
  return failRequests;
}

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
  await showThread(player);
  await captureScreen(player, 'empty-thread', player.getText('No messages yet'));
});

for (const [name, role, tab] of [
  ['games', 'player', 'My Games'],
  ['squad', 'player', 'Squad'],
  ['referee', 'referee', 'Referee'],
]) {
  test(`loading and error states of ${tab}`, async ({ launchDevice }) => {
    const device = await launchDevice();
    const failRequests = await holdRequestsUntilFailure(
      device,
      /\/(me\/games|squads\/|referee\/matches)/,
    );
    await device.signIn(role);
    await device.openTab(tab);
    await captureScreen(device, `loading-${name}`, device.page.getByRole('progressbar'));
    failRequests();
    await captureScreen(device, `error-${name}`, device.getButton('Retry'));
  });
}

test('loading and error states of the thread', async ({ launchDevice }) => {
  const player = await launchDevice();
  const failRequests = await holdRequestsUntilFailure(player, /\/messages/);
  await player.signIn('player');
  await showThread(player);
  await captureScreen(player, 'loading-thread', player.page.getByRole('progressbar'));
  failRequests();
  await captureScreen(player, 'error-thread', player.getButton('Retry'));
});

test('links that the user cannot open', async ({ launchDevice }) => {
  const parent = await launchDevice('parent');
  for (const [name, screenName, title] of [
    ['error-thread-access', 'threads', "You're not in this thread"],
    ['error-fixture', 'fixtures', "That's no longer available."],
  ]) {
    await parent.page.evaluate(
      link => window.fakeServices.push.openLink(link),
      `wfsquad://${screenName}/${randomUUID()}`,
    );
    await captureScreen(parent, name, parent.getText(title));
  }
});

test('unreadable local storage', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.page.evaluate(() => localStorage.setItem('queue:posts:v1', '{'));
  await guest.launchApp();
  await captureScreen(guest, 'error-startup', guest.getText('Something went wrong'));
  // React logs the error that ErrorBoundary catches.
  guest.consoleErrors.length = 0;
});
