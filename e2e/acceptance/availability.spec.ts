import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

async function readYesCount(convenor) {
  await convenor.openTab('Me');
  await convenor.openTab('Squad');
  const label = await convenor.page
    .getByRole('group', { name: /^Yes: / })
    .getAttribute('aria-label');
  return Number(label.replace('Yes: ', ''));
}

test('Guest availability', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.openTab('Round 9');
  await guest.pressButton(/Bayside Strollers/);

  await guest.getAnswer('Yes').click();

  await expect(guest.getField('Password')).toBeVisible();
});

test('One-tap availability', async ({ launchDevice }) => {
  const player = await launchDevice('player');
  const convenor = await launchDevice('convenor');
  const initialCount = await readYesCount(convenor);
  await player.openTab('My Games');

  await player.getAnswer('Yes').click();

  await expect(player.getAnswer('Yes')).toBeChecked();
  await expect.poll(() => readYesCount(convenor)).toBe(initialCount + 1);
});

test('Locked availability', async ({ launchDevice }) => {
  const player = await launchDevice('player');
  await player.openTab('Fixtures');
  await player.pressButton(/^Bayside Strollers .+ Redgum Ramblers/);
  const maybeButton = player.page.getByRole('radio', { name: 'Maybe' });

  await maybeButton.click({ force: true });

  await expect(maybeButton).toBeDisabled();
  await expect(maybeButton).not.toBeChecked();
  await expect(player.getText('Availability closed')).toBeVisible();
});

test('a tap highlights, with Syncing, before the server replies', async ({ launchDevice }) => {
  const player = await launchDevice('player');
  await player.openTab('My Games');
  await expect(player.getAnswer('Yes')).toBeVisible();
  player.holdRequests();

  await player.getAnswer('Yes').click();

  await expect(player.getAnswer('Yes')).toBeChecked();
  await expect(player.getText('Syncing')).toBeVisible();
});

test('an offline answer survives a kill and is sent on reconnect', async ({ launchDevice }) => {
  const player = await launchDevice('player');
  await player.openTab('My Games');
  await player.waitForStoredText('listMyGames');
  await player.setOnline(false);
  await player.getAnswer('No').click();
  await expect(player.getText('Waiting to send')).toBeVisible();

  await player.launchApp('/my-games');
  await expect(player.getAnswer('No')).toBeChecked();
  await player.setOnline(true);

  const secondDevice = await launchDevice('player');
  await secondDevice.openTab('My Games');
  await expect(secondDevice.getAnswer('No')).toBeChecked();
});

test('a late answer is refused with the reason', async ({ launchDevice, server }) => {
  const player = await launchDevice('player');
  await player.openTab('My Games');
  await expect(player.getAnswer('Yes')).toBeVisible();
  await player.setOnline(false);
  await player.getAnswer('Yes').click();
  await server.importFixtures(
    'Over 60s',
    'round,date,home,away,status\n9,,Northcliff Nomads,Bayside Strollers,postponed',
  );

  await player.setOnline(true);

  await expect(
    player.getText(/^The answer for .+ wasn't saved\. Availability has closed/),
  ).toBeVisible();
});
