import { test } from '../support/fixtures';
import { insertHistory, postMessage } from '../support/threadActions';
import { captureScreen, openLadder, showThread } from './capture';

test('games and squad', async ({ launchDevice }) => {
  const convenor = await launchDevice('convenor');
  await convenor.openTab('My Games');
  await captureScreen(convenor, 'games-1', convenor.page.getByRole('radio'));
  await convenor.openTab('Squad');
  await captureScreen(convenor, 'squad-convenor', convenor.getText('10 members'));
  await convenor.pressButton(/^Choose a game/);
  await captureScreen(convenor, 'squad-game-picker', convenor.getButton('Close'));
  await convenor.pressButton('Close');

  await convenor.openTab('Fixtures');
  await convenor.pressButton(/^Bayside Strollers/);
  await captureScreen(convenor, 'fixture-detail-live', convenor.getText('Match events'));
  await convenor.pressButton('Back');
  await openLadder(convenor);
  await convenor.getButton(/^\d\. Bayside/).click({ position: { x: 40, y: 20 } });
  await captureScreen(convenor, 'squad-profile', convenor.getText('Results'));
  await convenor.pressButton('Back');

  await convenor.openTab('My Games');
  await convenor.setOnline(false);
  await convenor.getAnswer('Maybe', 'Can Ruby play?').click();
  await captureScreen(convenor, 'games-2-offline', convenor.getText('Waiting to send'));
  await convenor.openTab('Me');
  await convenor.pressButton('Sign out');
  await captureScreen(convenor, 'me-sign-out', convenor.getButton('Cancel'));
});

test('thread', async ({ launchDevice, server }) => {
  const player = await launchDevice('player');
  await player.page.evaluate(() => (window.fakeServices.push.permission = 'denied'));
  await player.openTab('Squad');
  await captureScreen(player, 'squad-player', player.getText('Notifications off'));
  await showThread(player);
  await postMessage(player, "Thanks Colin. I'll be there.");
  await player.pressButton('Thread members');
  await captureScreen(
    player,
    'thread-2-members',
    player.page.getByRole('dialog').getByText('Anh Tran'),
  );
  await player.pressButton('Close');
  await player.setOnline(false);
  await postMessage(player, 'Coffee afterwards? https://example.org/cafe');
  await captureScreen(player, 'thread-1-offline', player.getText('Waiting to send'));
  await server.runAdmin('squads', 'remove-member', 'Bayside Strollers', 'joan@example.org');
  await player.setOnline(true);
  await captureScreen(player, 'thread-3-refused', player.getText("You're not in a squad yet"));
});

test('settings', async ({ launchDevice }) => {
  const parent = await launchDevice('convenor');
  await captureScreen(parent, 'me-member', parent.getButton('Sign out'));
  const rowsByName = {
    child: /^Ruby Doyle/,
    notifications: 'Notifications',
    appearance: 'Appearance',
    privacy: 'Your privacy',
    password: 'Change password',
  };
  for (const [name, row] of Object.entries(rowsByName)) {
    await parent.pressButton(row);
    await captureScreen(parent, `settings-${name}`, parent.getButton('Back'));
    await parent.pressButton('Back');
  }
  await parent.pressButton('Add a child');
  await parent.getField("Child's name").fill('Sam Doyle');
  await parent.pressButton('Save');
  await captureScreen(parent, 'settings-child-errors', parent.getText('Choose a squad.'));
  await parent.pressButton('Back');
  await captureScreen(parent, 'settings-discard', parent.getButton('Keep editing'));
  await parent.pressSheetButton('Discard changes');
  await parent.pressButton('Request data deletion');
  await captureScreen(parent, 'me-deletion-1', parent.getButton('Close'));
  await parent.pressSheetButton('Request deletion');
  await captureScreen(parent, 'me-deletion-2', parent.getText('Deletion requested'));
  await parent.pressButton('Add games to my calendar');
  await parent.pressButton(/^Bayside Strollers/);
  await captureScreen(parent, 'settings-calendar', parent.getButton('Close'));
});

test('a long thread, as its convenor', async ({ launchDevice, server }) => {
  await insertHistory(server, 15);
  const convenor = await launchDevice('convenor');
  await showThread(convenor);
  await convenor.getText('History 15').click({ delay: 1000 });
  await captureScreen(convenor, 'thread-delete', convenor.getButton('Delete message'));
  await convenor.pressSheetButton('Delete message');
  await convenor.getField('Message your squad').fill('Bring both shirts. '.repeat(55));
  await captureScreen(convenor, 'thread-too-long', convenor.getText(/^Too long/));
  await convenor.getField('Message your squad').clear();

  const author = await launchDevice('player');
  await showThread(author);
  await convenor.getText('History 14').hover();
  await convenor.page.mouse.wheel(0, -800);
  await postMessage(author, 'Coffee afterwards?');
  await captureScreen(convenor, 'thread-new-message', convenor.getButton('1 new message'));
});

test('a refused answer', async ({ launchDevice, server }) => {
  const player = await launchDevice('player');
  await player.openTab('My Games');
  await player
    .getButton(/Upcoming/)
    .first()
    .click();
  await captureScreen(player, 'fixture-detail-member', player.getButton('Share'));
  await player.pressButton('Back');
  await player.setOnline(false);
  await player.getAnswer('Yes').click();
  await server.runAdmin(
    'fixtures',
    'update',
    (await server.findFixture(9)).id,
    '--status',
    'postponed',
  );
  await player.setOnline(true);
  await captureScreen(player, 'games-3-refused', player.getButton('OK'));
});
