import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { openNotification, openThread } from '../support/threadActions';

function readSharing(device) {
  return device.page.evaluate(() => ({ ...window.fakeServices.sharing }));
}

test('a reminder opens the game for a player who has not answered', async ({ launchDevice }) => {
  const player = await launchDevice('player');
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');

  await convenor.pressButton('Remind 3 players');
  await openNotification(player, 'Can you play?');

  await expect(player.getAnswer('Yes')).toBeEnabled();
});

test("a Yes clears the convenor's shortfall without a tap", async ({ launchDevice }) => {
  const player = await launchDevice('player');
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');
  await expect(convenor.getText('1 more needed')).toBeVisible();

  await player.openTab('My Games');
  await player.getAnswer('Yes').click();

  await expect(convenor.getText('Enough for a side')).toBeVisible({ timeout: 20_000 });
});

test('a pick notifies the player', async ({ launchDevice }) => {
  const player = await launchDevice('player');
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');

  await convenor.page.getByRole('switch', { name: 'Pick Joan Abara' }).click();
  await openNotification(player, "You've been picked");

  await expect(player.getText('Picked')).toBeVisible();
});

test("the notification of a picked player's No opens that game", async ({ launchDevice }) => {
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');
  await convenor.page.getByRole('switch', { name: 'Pick Joan Abara' }).click();
  await convenor.pressButton(/^Choose a game/);
  await convenor.selectOption(/^v Wattle Park/);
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

test("the calendar button of a squad's page opens that squad's feed", async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.openTab('Ladder');
  await guest.pressButton(/^\d\. Wattle Park/);

  await guest.pressButton('Add games to my calendar');
  await guest.pressSheetButton('Open my calendar');

  const [feedUrl] = (await readSharing(guest)).openedUrls;
  const feed = await fetch(feedUrl.replace(/^webcal/, 'http'));
  expect(await feed.text()).toContain('X-WR-CALNAME:Wattle Park');
});

test("a fixture's ladder row opens that squad's page", async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.pressButton(/^Bayside Strollers/);

  await guest.pressButton(/^Redgum Ramblers, \d/);

  await expect(guest.page.getByRole('heading', { name: 'Redgum Ramblers' })).toBeVisible();
});
