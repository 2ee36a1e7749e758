import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('a convenor picks a player for a later game, and the player sees Picked', async ({
  launchDevice,
}) => {
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');
  await convenor.pressButton(/^Choose a game/);
  await convenor.selectOption('Wattle Park');

  await convenor.page.getByRole('switch', { name: 'Pick Joan Abara' }).click();

  const player = await launchDevice('player');
  await player.openTab('My Games');
  await player.pressButton(/Wattle Park/);
  await expect(player.getText('Picked')).toBeVisible();
});

test('a convenor calls a member', async ({ launchDevice }) => {
  const convenor = await launchDevice('convenor');
  await convenor.openTab('Squad');

  await convenor.pressButton('Call Joan Abara');

  expect(await convenor.page.evaluate(() => window.fakeServices.sharing.openedUrls)).toEqual([
    'tel:0255501000',
  ]);
});
