import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { openNotification, openThread } from '../support/threadActions';

function readSharing(device) {
  return device.page.evaluate(() => ({ ...window.fakeServices.sharing }));
}

test('a convenor who is one short reminds a player, who says Yes, is picked and is told', async ({
  launchDevice,
}) => {
  const player = await launchDevice('player');
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');
  await expect(convenor.getText('1 more needed')).toBeVisible();

  await convenor.pressButton('Remind 3 players');
  await expect(convenor.getText(/^Reminder sent/)).toBeVisible();
  await openNotification(player, 'Can you play?');
  await player.getAnswer('Yes').click();
  await expect(player.getAnswer('Yes')).toBeChecked();
  await expect(player.getText('Syncing')).toHaveCount(0);
  await convenor.openTab('Me');
  await convenor.openTab('Squad');
  await expect(convenor.getText('Enough for a side')).toBeVisible();
  await convenor.page.getByRole('switch', { name: 'Pick Joan Abara' }).click();

  await openNotification(player, "You've been picked");
  await expect(player.getText('Picked')).toBeVisible();
});

test('a convenor is told when a picked player says No, and a tap opens that game', async ({
  launchDevice,
}) => {
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');
  await convenor.page.getByRole('switch', { name: 'Pick Joan Abara' }).click();
  await openThread(convenor);
  const player = await launchDevice('player');
  await player.openTab('My Games');

  await player.getAnswer('No').click();

  await openNotification(convenor, 'Joan Abara is picked');
  await expect(convenor.page.getByRole('group', { name: 'No: 2' })).toBeVisible();
});

test('an answer lowers the count of games to answer in the next 14 days', async ({
  launchDevice,
}) => {
  const player = await launchDevice('player');
  await player.openTab('My Games, 2 to answer');

  await player.getAnswer('Maybe').click();

  await expect(player.getText('1 to answer')).toBeVisible();
});

test('Directions opens a map at the venue and its address', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.pressButton(/^Bayside Strollers/);

  await guest.pressButton(/^Directions/);

  expect((await readSharing(guest)).openedUrls.map(decodeURIComponent)).toEqual([
    'geo:0,0?q=Bayside Oval, 14 Foreshore Road, Bayside',
  ]);
});

test('Share sends a result as text', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.pressButton(/^Northcliff Nomads/);

  await guest.pressButton('Share');

  expect((await readSharing(guest)).sharedTexts[0]).toMatch(
    /^Over 60s, Round 8\nNorthcliff Nomads \d–\d Eastlake United, Full time/,
  );
});

test("a ladder row opens the squad's page, with its calendar feed", async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.openTab('Ladder');
  await guest.pressButton(/^\d\. Wattle Park/);

  await guest.pressButton('Add games to my calendar');
  await guest.pressSheetButton('Open my calendar');

  const [feedUrl] = (await readSharing(guest)).openedUrls;
  const feed = await fetch(feedUrl.replace(/^webcal/, 'http'));
  expect(await feed.text()).toContain('X-WR-CALNAME:Wattle Park');
});
