import { expect, test as base } from '@playwright/test';

import { Device } from './device';
import { TestServer } from './testServer';

interface Fixtures {
  textSize: string;
  server: TestServer;
  /** Launches the app on a new device, signed in when `role` is given. */
  launchDevice: (role?: Parameters<Device['signIn']>[0]) => Promise<Device>;
}

export const test = base.extend<Fixtures>({
  textSize: ['standard', { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, use) => {
    const server = new TestServer();
    await server.start();
    await use(server);
    await server.stop();
  },
  launchDevice: async ({ browser, server, textSize }, use) => {
    const devices: Device[] = [];
    await use(async role => {
      const device = new Device(await browser.newContext(), server.url);
      devices.push(device);
      await device.installApp(textSize);
      await device.launchApp();
      if (role) {
        await device.signIn(role);
      }
      return device;
    });
    await Promise.all(devices.map(device => device.page.context().close()));
    expect(devices.flatMap(device => device.consoleErrors)).toEqual([]);
  },
});
