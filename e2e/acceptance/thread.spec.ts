import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
import {
  insertHistory,
  openNotification,
  openThread,
  postMessage,
  scrollThreadUp,
} from '../support/threadActions';

const LAST_SEEDED_MESSAGE = 'I can take three in the car';

async function launchIntoThread(launchDevice, role) {
  const device = await launchDevice(role);
  await openThread(device);
  return device;
}

test('Child kept out of chat', async ({ launchDevice, server }) => {
  for (const email of ['wei@example.org', 'tom@example.org']) {
    await server.runAdmin('memberships', 'approve', email, '--squad', 'Bayside Family');
  }
  await launchDevice('parent');
  const reader = await launchDevice('pending');
  const author = await launchDevice('unassigned');
  await author.openTab('Squad');
  await expect(author.getText('Arjun Nair')).toBeVisible();
  await openThread(author);

  await postMessage(author, 'Training is on');
  await author.pressButton('Thread members');

  await expect(author.page.getByRole('dialog')).toContainText('Wei Zhang');
  await expect(author.page.getByRole('dialog')).not.toContainText('Arjun');
  const targetedTokens = await server.waitForLog(/msg=push tokens=(\S+) .*Training is on/);
  expect(targetedTokens).toBe(JSON.parse(await reader.readStorage())['dev:pushToken']);
});

test('Message push', async ({ launchDevice }) => {
  const reader = await launchDevice('player');
  const author = await launchIntoThread(launchDevice, 'convenor');

  await postMessage(author, 'Coffee afterwards?');
  await openNotification(reader, 'Margaret Doyle: Coffee afterwards?');

  await expect(reader.getText('Coffee afterwards?')).toBeInViewport();
});

test('an offline post survives a kill and is sent on reconnect', async ({ launchDevice }) => {
  const reader = await launchIntoThread(launchDevice, 'convenor');
  const author = await launchIntoThread(launchDevice, 'player');
  await author.waitForStoredText(LAST_SEEDED_MESSAGE);
  await author.setOnline(false);
  await postMessage(author, 'Running late');
  await author.launchApp();
  await openThread(author);
  await expect(author.getText(LAST_SEEDED_MESSAGE)).toBeVisible();
  await expect(author.getText('Waiting to send')).toBeInViewport();

  await author.setOnline(true);

  await expect(reader.getText('Running late')).toBeInViewport();
});

test('a convenor long-presses a message to remove it for everyone', async ({ launchDevice }) => {
  const reader = await launchIntoThread(launchDevice, 'player');
  const convenor = await launchIntoThread(launchDevice, 'convenor');

  await convenor.getText(LAST_SEEDED_MESSAGE).click({ delay: 1000 });
  await convenor.pressSheetButton('Delete message');

  await expect(reader.getText('Message removed')).toHaveCount(2);
});

test('reading the thread clears the unread count on the Squad tab', async ({ launchDevice }) => {
  const reader = await launchDevice('player');
  const squadTab = reader.page.getByRole('tab', { name: 'Squad' });
  await expect(squadTab).toHaveAccessibleName('Squad, 3 new messages');

  await openThread(reader);
  await reader.pressButton('Back');

  await expect(squadTab).toHaveAccessibleName('Squad');
});

test('scrolling up loads older pages', async ({ launchDevice, server }) => {
  await insertHistory(server, 110);
  const reader = await launchIntoThread(launchDevice, 'player');
  await expect(reader.getText('History 110')).toBeInViewport();

  await expect(async () => {
    await scrollThreadUp(reader, 3000);
    await expect(reader.getText(/^Well played last week/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a reader who has scrolled up gets a button to the new message', async ({
  launchDevice,
  server,
}) => {
  await insertHistory(server, 40);
  const reader = await launchIntoThread(launchDevice, 'player');
  await expect(reader.getText('History 40')).toBeInViewport();
  const author = await launchIntoThread(launchDevice, 'convenor');
  await scrollThreadUp(reader, 1000);
  await expect(reader.getText('History 40')).not.toBeInViewport();
  await postMessage(author, 'Coffee afterwards?');

  await reader.pressButton('1 new message');

  await expect(reader.getText('Coffee afterwards?')).toBeInViewport();
});

test('a refused post keeps its text, with the reason', async ({ launchDevice, server }) => {
  const author = await launchIntoThread(launchDevice, 'player');
  await author.setOnline(false);
  await postMessage(author, 'Running late');
  await server.runAdmin('squads', 'remove-member', 'Bayside Strollers', 'joan@example.org');

  await author.setOnline(true);

  await expect(author.getText(/^This message wasn't sent/)).toBeVisible();
  await expect(author.getText('Running late')).toHaveCount(1);
});

test('the Squad tab says Notifications off until permission is given', async ({ launchDevice }) => {
  const player = await launchDevice('player');
  await player.page.evaluate(() => (window.fakeServices.push.permission = 'denied'));
  await player.openTab('Squad');

  await player.pressButton(/^Settings: Notifications off/);
  await player.openTab('Me');
  await player.openTab('Squad');

  await expect(player.getText('Notifications off')).toHaveCount(0);
});

test('a mute follows the user to another device', async ({ launchDevice }) => {
  const firstDevice = await launchIntoThread(launchDevice, 'player');

  await firstDevice.pressButton('Mute this thread');

  const secondDevice = await launchDevice('player');
  await secondDevice.pressButton('Notifications');
  await expect(
    secondDevice.page.getByRole('switch', { name: 'Bayside Strollers' }),
  ).not.toBeChecked();
});

test('a long press keeps its message when the row is recycled during the press', async ({
  launchDevice,
  server,
}) => {
  await insertHistory(server, 110);
  const convenor = await launchIntoThread(launchDevice, 'convenor');
  await expect(async () => {
    await scrollThreadUp(convenor, 400);
    await expect(convenor.getText('History 50')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await convenor.getText('History 50').hover();

  await convenor.page.mouse.down();
  await convenor.page.mouse.wheel(0, 10_000);

  await expect(convenor.page.getByRole('dialog')).toContainText('“History 50”');
});

test('a tall window stays at the newest message while an older page loads', async ({
  launchDevice,
  server,
}) => {
  await insertHistory(server, 40);
  const reader = await launchDevice('player');
  await reader.page.setViewportSize({ width: 810, height: 1080 });

  await reader.openTab('Squad');
  await reader.waitForStoredText(LAST_SEEDED_MESSAGE);

  await expect(reader.getText('History 40')).toBeInViewport();
});

test('the thread opens offline when the squad was never loaded', async ({ launchDevice }) => {
  const reader = await launchDevice('player');
  await reader.waitForStoredText(LAST_SEEDED_MESSAGE);
  await reader.setOnline(false);

  await openThread(reader);

  await expect(reader.getText(LAST_SEEDED_MESSAGE)).toBeVisible();
});
