import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

async function readLadderRecord(device, squadName) {
  const label = await device.page
    .getByLabel(new RegExp(`^\\d+\\. ${squadName}:`))
    .getAttribute('aria-label');
  return {
    points: Number(/(\d+) points/.exec(label)[1]),
    drawn: Number(/drawn (\d+)/.exec(label)[1]),
  };
}

test('Public ladder', async ({ launchDevice }) => {
  const guest = await launchDevice();

  await guest.openTab('Ladder');

  await expect(guest.page.getByLabel(/^\d\. .+ points, played/)).toHaveCount(8);
  await expect(guest.getText('Sign in')).toHaveCount(0);
});

test('Ladder update', async ({ launchDevice, server }) => {
  const guest = await launchDevice();
  await guest.openTab('Ladder');
  const readRecords = () =>
    Promise.all(['Wattle Park', 'Millbrook Seniors'].map(name => readLadderRecord(guest, name)));
  const expectedRecords = (await readRecords()).map(({ points, drawn }) => ({
    points: points + 1,
    drawn: drawn + 1,
  }));

  await server.importFixtures(
    'Over 60s',
    'round,date,home,away,result\n8,,Wattle Park,Millbrook Seniors,1-1',
  );
  await guest.openTab('Me');
  await guest.openTab('Fixtures');

  await expect.poll(readRecords).toEqual(expectedRecords);
});

test('rounds open on the current round', async ({ launchDevice }) => {
  const guest = await launchDevice();

  await expect(guest.page.getByRole('tab', { name: /^Round 8,/, selected: true })).toBeInViewport();
});

test('the grade picker remembers its grade after a restart', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.pressButton('Grade: Over 60s');
  await guest.selectOption('Over 70s');
  await guest.waitForStoredText('Bayside Veterans');

  await guest.launchApp();

  await expect(guest.getButton('Grade: Over 70s')).toBeVisible();
});

test('a cold start renders cached fixtures before the network answers', async ({
  launchDevice,
}) => {
  const guest = await launchDevice();
  await guest.waitForStoredText('Bayside Oval');
  guest.holdRequests();

  await guest.launchApp();

  await expect(guest.getButton(/^Bayside Strollers .+ Redgum Ramblers/)).toBeVisible();
});

test('cached fixtures show their age when offline', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.waitForStoredText('Bayside Oval');
  await guest.setOnline(false);

  await guest.launchApp();

  await expect(guest.getText(/^Offline · Last updated/)).toBeVisible();
});

test('Retry loads a grade once the server is reachable again', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.pressButton('Grade: Over 60s');
  guest.setApiReachable(false);
  await guest.selectOption('Over 70s');
  await expect(guest.getText(/^We can't reach the server/)).toBeVisible();

  guest.setApiReachable(true);
  await guest.pressButton('Retry');

  await expect(guest.getButton(/^Bayside Veterans v/)).toBeVisible();
});
