import { test } from '../support/fixtures';
import { endMatch, openTodaysMatch, recordCard } from '../support/refereeActions';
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
  await referee.pressButton('Close');
  await recordCard(referee, 'Blue');
  await captureScreen(referee, 'match-4-second-card', referee.getButton('No red card'));
  await referee.pressSheetButton('Record red card');
  await endMatch(referee);
  await captureScreen(referee, 'match-5-full-time', referee.getButton('Open next match'));

  const { id } = await server.findFixture(8, 'Wattle Park');
  await server.runAdmin('fixtures', 'update', id, '--referee', '');
  await referee.setOnline(true);
  await captureScreen(referee, 'match-6-read-only', referee.getButton('Share match log'));
});
