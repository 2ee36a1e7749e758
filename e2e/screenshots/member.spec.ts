import { test } from '../support/fixtures';
import { captureScreen } from './capture';

test('games and squad', async ({ launchDevice }) => {
  const convenor = await launchDevice('convenor');
  await captureScreen(convenor, 'me-member', convenor.getButton('Sign out'));
  await convenor.openTab('My Games');
  await captureScreen(convenor, 'my-games', convenor.page.getByRole('radio'));
  await convenor.openTab('Squad');
  await captureScreen(convenor, 'squad-convenor', convenor.getText('10 members'));
});
