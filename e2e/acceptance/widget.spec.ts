import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('Offline widget', async ({ launchDevice, server }) => {
  const { id } = await server.findFixture(9, 'Eastlake United');
  await server.runAdmin('fixtures', 'update', id, '--referee', 'joan@example.org');
  const device = await launchDevice('player');
  await device.waitForStoredText('dev:widgetSnapshot');
  await device.setOnline(false);

  await device.launchApp();

  await expect(device.getText(/^Offline/)).toBeVisible();
  expect(JSON.parse(JSON.parse(await device.readStorage())['dev:widgetSnapshot'])).toMatchObject({
    nextGame: { titleText: 'v Redgum Ramblers', detailText: 'Bayside Oval' },
    nextRefMatch: { titleText: 'Eastlake United v Old Quarry FC', timeText: '9:00 am' },
  });
});
