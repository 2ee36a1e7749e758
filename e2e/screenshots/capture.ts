import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';

import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { openThread } from '../support/threadActions';

/** Waits for `readyLocator`, saves a screenshot, and fails the test on a serious accessibility violation. */
export async function captureScreen(device: Device, name: string, readyLocator: Locator) {
  await expect(readyLocator.first()).toBeVisible();
  const { violations } = await new AxeBuilder({ page: device.page }).analyze();
  const variant = test.info().project.name.replace('screenshots-', '');
  await device.page.screenshot({ path: `screenshots/${variant}/${name}.png` });

  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(
      ({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
  expect.soft(seriousViolations).toEqual([]);
}

export function isTablet(device: Device) {
  return device.page.viewportSize().width >= 768;
}

export async function openLadder(device: Device) {
  if (!isTablet(device)) {
    await device.openTab('Ladder');
  }
}

export function showThread(device: Device) {
  return isTablet(device) ? device.openTab('Squad') : openThread(device);
}
