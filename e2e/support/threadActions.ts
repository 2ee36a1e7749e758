import { expect } from '@playwright/test';

import type { Device } from './device';
import type { TestServer } from './testServer';

export async function openThread(device: Device) {
  await device.openTab('Squad');
  await device.pressButton(/^Thread(,|$)/);
}

export async function postMessage(device: Device, text: string) {
  await device.getField('Message your squad').fill(text);
  await device.pressButton('Send');
  await expect(device.getField('Message your squad')).toBeEmpty();
}

/** Waits for a notification whose title or body has `text`, and taps it. */
export async function openNotification(device: Device, text: string) {
  const notification = await device.page.waitForFunction(
    expectedText =>
      window.fakeServices.push.notifications.find(({ title, body }) =>
        `${title} ${body}`.includes(expectedText),
      ),
    text,
    { timeout: 30_000 },
  );
  await notification.evaluate(({ link }) => window.fakeServices.push.openLink(link));
}

/** Adds `messageCount` messages, "History 1" onwards, to the seeded thread. */
export function insertHistory(server: TestServer, messageCount: number) {
  return server.runSql(`
    INSERT INTO messages
    SELECT gen_random_uuid(), squad_id, last_sequence + n, last_sequence + n, NULL, n, 'History ' || n, false, now()
    FROM threads, generate_series(1, ${messageCount}) AS n;
    UPDATE threads SET last_sequence = last_sequence + ${messageCount}`);
}

export async function scrollThreadUp(device: Device, distance: number) {
  await device.page.mouse.move(200, 300);
  await device.page.mouse.wheel(0, -distance);
}
