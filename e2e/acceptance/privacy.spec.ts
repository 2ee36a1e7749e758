import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test("nothing of one user remains after sign-out and another's sign-in", async ({
  launchDevice,
}) => {
  const device = await launchDevice('convenor');
  await device.openTab('Squad');
  await device.waitForStoredText('Colin Petrakis');
  await device.signOut();

  await device.signIn('pending');

  for (const tab of ['My Games', 'Squad', 'Me']) {
    await device.openTab(tab);
  }
  expect((await device.page.content()) + (await device.readStorage())).not.toMatch(
    /Margaret|Ruby|Colin/i,
  );
});

test('a deletion request shows as pending, and reaches the admin', async ({
  launchDevice,
  server,
}) => {
  const player = await launchDevice('player');

  await player.pressButton('Request data deletion');
  await player.pressSheetButton('Request deletion');

  await expect(player.getText('Deletion requested')).toBeVisible();
  expect(await server.runAdmin('deletions', 'list')).toMatch(/joan@example.org .* 30\n/);
});
