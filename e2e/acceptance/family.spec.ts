import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test('Parent answers for a child', async ({ launchDevice, server }) => {
  await server.runAdmin('squads', 'add-member', 'Bayside Family', 'wei@example.org', '--convenor');
  const parent = await launchDevice('player');
  await parent.pressButton('Add a child');
  await parent.getField("Child's name").fill('Sam Abara');
  await parent.getField('Birth year').fill(`${new Date().getFullYear() - 12}`);
  await parent.page.getByRole('checkbox', { name: 'Bayside Family' }).click();
  await parent.pressButton('Save');
  await parent.openTab('My Games');

  await parent.getAnswer('No', 'Can Sam play?').click();

  await expect(parent.getAnswer('No', 'Can Sam play?')).toBeChecked();
  const convenor = await launchDevice('unassigned');
  await convenor.openTab('Squad');
  await expect(convenor.getText('Sam Abara').locator('..')).toHaveText(/No$/);
});

test('removing a child removes their games', async ({ launchDevice }) => {
  const parent = await launchDevice('parent');
  await parent.pressButton(/^Arjun Nair/);

  await parent.pressButton('Remove child');
  await parent.pressSheetButton('Remove child');

  await parent.openTab('My Games');
  await expect(parent.getText("You're not in a squad yet")).toBeVisible();
});

test('leaving a form with typed text asks first', async ({ launchDevice }) => {
  const parent = await launchDevice('parent');
  await parent.pressButton('Add a child');
  await parent.getField("Child's name").fill('Sam');

  await parent.pressButton('Back');
  await parent.pressSheetButton('Discard changes');

  await expect(parent.getButton('Add a child')).toBeVisible();
});
