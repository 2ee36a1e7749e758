import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import { endMatch, openTodaysMatch, recordCard } from '../support/refereeActions';

async function startMatchOffline(launchDevice) {
  const referee = await launchDevice('referee');
  await openTodaysMatch(referee);
  await referee.setOnline(false);
  await referee.pressButton('Start');
  await referee.pressButton('Add goal for Wattle Park');
  await referee.pressButton('Add goal for Wattle Park');
  return referee;
}

async function killAndReopen(referee) {
  await expect(referee.page.getByRole('dialog')).toHaveCount(0);
  await referee.launchApp();
  await referee.openTab('Referee');
  await referee.getButton('Return to match').first().click();
}

test('Offline referee match', async ({ launchDevice }) => {
  const referee = await startMatchOffline(launchDevice);
  await recordCard(referee, 'Yellow');

  await killAndReopen(referee);

  const clock = referee.page.getByRole('timer');
  await expect(clock).not.toHaveText(await clock.innerText());
  await expect(referee.page.getByLabel('Wattle Park: 2')).toBeVisible();
  await expect(referee.page.getByLabel('Millbrook Seniors: 0')).toBeVisible();
  await expect(referee.getText('Yellow card · #7')).toBeVisible();
});

test('Referee sync', async ({ launchDevice }) => {
  const referee = await startMatchOffline(launchDevice);
  await recordCard(referee, 'Yellow');
  await killAndReopen(referee);
  await expect(referee.getText('Saved locally')).toBeVisible();

  await referee.setOnline(true);

  await expect(referee.getText('Synced')).toBeVisible();
  const guest = await launchDevice();
  await expect(guest.getButton(/^Wattle Park 2–0 Millbrook Seniors, Live/)).toBeVisible();
});

test('a visible fixture follows the score without a tap', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.pressButton(/^Wattle Park v Millbrook Seniors/);
  const referee = await startMatchOffline(launchDevice);

  await referee.setOnline(true);

  await expect(guest.getText('Goal 2–0')).toBeVisible({ timeout: 20_000 });
});

test('a second device continues a match', async ({ launchDevice, server }) => {
  const firstDevice = await startMatchOffline(launchDevice);
  await firstDevice.setOnline(true);
  await expect(firstDevice.getText('Synced')).toBeVisible();
  const secondDevice = await launchDevice('referee');
  await secondDevice.openTab('Referee');
  await expect(secondDevice.getButton('Return to match')).toHaveCount(2);
  await secondDevice.getButton('Return to match').first().click();

  await endMatch(secondDevice);

  await expect
    .poll(() => server.findFixture(8, 'Wattle Park'))
    .toMatchObject({ status: 'final', homeScore: 2 });
});

test('a blue card countdown survives a kill', async ({ launchDevice }) => {
  const referee = await startMatchOffline(launchDevice);
  await recordCard(referee, 'Blue');

  await killAndReopen(referee);

  await expect(referee.getText(/^01:\d\d$/)).toBeVisible();
});

test('a second yellow offers the red', async ({ launchDevice }) => {
  const referee = await startMatchOffline(launchDevice);
  await recordCard(referee, 'Yellow');
  await recordCard(referee, 'Yellow');

  await referee.pressSheetButton('Record red card');

  await expect(referee.getText('Red card · #7')).toBeVisible();
});

test('a reassigned match becomes read-only and says why', async ({ launchDevice, server }) => {
  const referee = await startMatchOffline(launchDevice);
  const { id } = await server.findFixture(8, 'Wattle Park');
  await server.runAdmin('fixtures', 'update', id, '--referee', 'joan@example.org');

  await referee.setOnline(true);

  await expect(referee.getText(/^This match has been given to another referee/)).toBeVisible();
  await expect(referee.getButton(/^(Add goal|Undo)/)).toHaveCount(0);
});

test('a 401 opens Sign in only after the referee leaves the match', async ({
  launchDevice,
  server,
}) => {
  const referee = await startMatchOffline(launchDevice);
  const token = JSON.parse(await referee.readStorage())['dev:token'];
  await fetch(`${server.url}/auth/logout`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
  });
  await referee.setOnline(true);
  await server.waitForLog(/route=\/referee\/events status=(401)/);

  await referee.pressButton('Add goal for Wattle Park');
  await expect(referee.page.getByLabel('Wattle Park: 3')).toBeVisible();
  await referee.pressButton('Back');

  await expect(referee.getField('Password')).toBeVisible();
});

test('a double tap on Record does not press the Half-time button below it', async ({
  launchDevice,
}) => {
  const referee = await startMatchOffline(launchDevice);
  await referee.pressButton('Card');
  await referee.selectOption('Barry Tran');

  await referee.doubleTapButton('Record yellow card', { x: 60, y: 48 });

  await expect(referee.getText('Yellow card · Barry Tran')).toBeVisible();
  await expect(referee.getButton('Pause')).toBeVisible();
});

test('a relaunch during a match opens Referee Home', async ({ launchDevice }) => {
  const referee = await startMatchOffline(launchDevice);

  await referee.launchApp();

  await expect(referee.getButton('Return to match').first()).toBeVisible();
});
