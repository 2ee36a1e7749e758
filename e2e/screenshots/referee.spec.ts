import { test } from '../support/fixtures';
import { openTodaysMatch, recordCard } from '../support/refereeActions';
import { captureScreen } from './capture';

test('a match', async ({ launchDevice, server }) => {
  const referee = await launchDevice('referee');
  await referee.openTab('Referee');
  await captureScreen(referee, 'referee-home', referee.getText('Ready offline'));
  await referee.page.evaluate(() => (window.fakeServices.push.permission = 'undetermined'));
  await openTodaysMatch(referee);
  await captureScreen(referee, 'match-1-ready', referee.getButton('Allow'));
  await referee.setOnline(false);
  await referee.pressButton('Start');
  await referee.pressButton('Add goal for Wattle Park');
  await recordCard(referee, 'Blue');
  await captureScreen(referee, 'match-2-running', referee.getText(/^Sin bin/));

  const { width, height } = referee.page.viewportSize();
  await referee.page.setViewportSize({ width: height, height: width });
  await captureScreen(referee, 'rotated-match', referee.getText(/^Sin bin/));
  await referee.page.setViewportSize({ width, height });

  await referee.pressButton('Card');
  await referee.page.getByRole('radiogroup', { name: 'Player' }).getByRole('radio').nth(1).click();
  await captureScreen(referee, 'match-3-card', referee.getButton('Close'));
  await referee.selectOption('Unknown player');
  await captureScreen(referee, 'match-3-card-number', referee.getField('Shirt number'));
  await referee.pressButton('Close');
  await recordCard(referee, 'Blue');
  await captureScreen(referee, 'match-4-second-card', referee.getButton('No red card'));
  await referee.pressSheetButton('Record red card');
  await referee.pressButton('Half-time');
  await captureScreen(referee, 'match-half-time', referee.getButton('2nd half'));
  await referee.pressButton('End');
  await captureScreen(referee, 'match-confirm-end', referee.getButton('End match'));
  await referee.pressSheetButton('End match');
  await captureScreen(referee, 'match-5-full-time', referee.getButton('Open next match'));
  await referee.pressButton('Undo Match ended');
  await captureScreen(referee, 'match-confirm-reopen', referee.getButton('Reopen match'));
  await referee.pressSheetButton('Cancel');

  const { id } = await server.findFixture(8, 'Wattle Park');
  await server.runAdmin('fixtures', 'update', id, '--referee', '');
  await referee.setOnline(true);
  await captureScreen(referee, 'match-6-read-only', referee.getButton('Share match log'));
});

test('a later match', async ({ launchDevice, server }) => {
  const { id } = await server.findFixture(12, 'Wattle Park');
  await server.runAdmin('fixtures', 'update', id, '--referee', 'joan@example.org');
  const referee = await launchDevice('player');
  await referee.openTab('Referee');
  await captureScreen(referee, 'referee-home-download', referee.getButton('Download for offline'));
  await referee.setOnline(false);
  await referee.pressButton(/Wattle Park.*Upcoming/);
  await captureScreen(referee, 'match-not-downloaded', referee.getText(/isn't on this device/));
  await referee.setOnline(true);
  await referee.pressButton('Start');
  await captureScreen(referee, 'match-confirm-start', referee.getButton('Start match'));
});
