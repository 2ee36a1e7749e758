import { expect } from '@playwright/test';

import type { Device } from './device';

/** Opens Wattle Park v Millbrook Seniors, which kicks off within the hour. */
export async function openTodaysMatch(referee: Device) {
  await referee.openTab('Referee');
  await referee
    .getButton(/^Wattle Park .+ Millbrook Seniors/)
    .first()
    .click();
  await expect(referee.page.getByRole('timer')).toBeVisible();
}

export async function recordCard(referee: Device, colour: string) {
  await referee.pressButton('Card');
  await referee.selectOption(colour);
  await referee.selectOption('Unknown player');
  await referee.getField('Shirt number').fill('7');
  await referee.pressSheetButton(/^Record/);
}

export async function endMatch(referee: Device) {
  await referee.pressButton('End');
  await referee.pressSheetButton('End match');
}
