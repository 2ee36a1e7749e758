import {
  createAccount,
  enterEmailCode,
  NEW_EMAIL,
  requestMembership,
} from '../support/accountActions';
import { test } from '../support/fixtures';
import { captureScreen, openLadder } from './capture';

const LONG_SQUAD_NAMES = [
  'Wolverhampton Wanderers',
  'Saint Bartholomew and District Returned Services Veterans',
  'Peninsula Masters',
];

function buildLargeGradeCsv() {
  const names = [
    ...LONG_SQUAD_NAMES,
    ...Array.from({ length: 17 }, (_value, index) => `District ${index + 4}`),
  ];
  const rows = [];
  for (let round = 1; round <= 30; round += 1) {
    for (let index = 0; index < names.length; index += 2) {
      rows.push(
        `${round},2020-06-${round} ${9 + index / 2}:00,${names[index]},${names[index + 1]},${(round + index) % 6}-${round % 4}`,
      );
    }
  }
  return ['round,date,home,away,result', ...rows].join('\n');
}

test('fixtures', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await captureScreen(guest, 'fixtures-rounds', guest.getText('Full time'));
  await guest.openTab('Round 9');
  await guest.pressButton(/^Eastlake United/);
  await captureScreen(guest, 'fixture-detail-guest', guest.getButton('Share'));
  await guest.pressButton('Back');
  await openLadder(guest);
  await guest.setOnline(false);
  await captureScreen(guest, 'fixtures-ladder-offline', guest.getButton('Retry'));
  await guest.pressButton(/^Grade/);
  await captureScreen(guest, 'fixtures-grade-picker', guest.getButton('Close'));
  const releaseRequests = guest.holdRequests();
  await guest.selectOption('Over 70s');
  await captureScreen(guest, 'fixtures-loading', guest.page.getByLabel('Loading'));
  releaseRequests();
  await captureScreen(guest, 'fixtures-error', guest.getText("We couldn't load this"));
});

test('a large grade with long names', async ({ launchDevice, server }) => {
  await server.importFixtures('Metropolitan Championship', buildLargeGradeCsv());
  const guest = await launchDevice();
  await captureScreen(guest, 'long-names-rounds', guest.getText('Full time'));
  await guest
    .getButton(/Wolverhampton.*Full time/)
    .first()
    .click();
  await captureScreen(guest, 'long-names-detail', guest.getButton('Share'));
  await guest.pressButton('Back');
  await openLadder(guest);
  await captureScreen(guest, 'long-names-ladder', guest.page.getByLabel(/^1\. /));
});

test('guest states', async ({ launchDevice }) => {
  const guest = await launchDevice();
  for (const [tab, name] of [
    ['My Games', 'my-games-guest'],
    ['Squad', 'squad-guest'],
    ['Me', 'me-guest'],
  ]) {
    await guest.openTab(tab);
    await captureScreen(guest, name, guest.getButton('Sign in'));
  }
});

test('sign-in and onboarding', async ({ launchDevice, server }) => {
  const guest = await launchDevice();
  await guest.openSignIn();
  await guest.submitCredentials('nora@example.org', 'wrong');
  await captureScreen(guest, 'auth-sign-in-error', guest.page.getByRole('alert'));
  await guest.openTab('Create account');
  await guest.pressButton('Create account');
  await captureScreen(guest, 'auth-create-account-errors', guest.getText('Enter a name.'));
  await guest.pressButton('Email me a code instead');
  await guest.getField('Six-digit code').fill(await server.readEmailCode('nora@example.org'));
  await captureScreen(guest, 'auth-email-code', guest.getButton('Continue'));
  await guest.pressButton('Continue');
  await guest.getField('Full name').fill('Nora Quinn');
  await captureScreen(guest, 'auth-your-details', guest.getButton('Continue'));
  await guest.pressButton('Continue');
  await guest.selectOption('Bayside WFC');
  await captureScreen(guest, 'auth-join-club', guest.getButton('Skip for now'));
  await guest.pressButton('Ask to join');
  await captureScreen(guest, 'me-pending', guest.getButton('Withdraw request'));
  await guest.openTab('Squad');
  await captureScreen(guest, 'squad-pending', guest.getButton('Browse fixtures'));
});

test('each step before approval', async ({ launchDevice, server }) => {
  const member = await launchDevice();
  await createAccount(member);
  await member.pressButton('Skip for now');
  await captureScreen(member, 'me-no-club', member.getButton('Join a club'));
  await member.openTab('My Games');
  await captureScreen(member, 'gate-no-club', member.getText('Join your club'));
  await member.pressButton('Join a club');
  await member.pressButton('Ask to join');
  await captureScreen(member, 'auth-join-club-error', member.getText('Choose your club.'));
  await requestMembership(member);
  await captureScreen(member, 'gate-unverified', member.getButton('Confirm email'));
  await member.openTab('Fixtures');
  await member.openTab('Round 9');
  await member.pressButton(/^Eastlake United/);
  await captureScreen(member, 'fixture-detail-pending', member.getButton('Share'));
  await member.pressButton('Back');
  await server.runAdmin('memberships', 'reject', NEW_EMAIL);
  await member.openTab('My Games');
  await captureScreen(member, 'gate-rejected', member.getButton('Apply again'));

  await server.runSql('DELETE FROM sessions');
  await captureScreen(member, 'auth-expired', member.getText(/^You've been signed out/));
  await member.getField('Email').fill(NEW_EMAIL);
  await member.pressButton('Email me a code instead');
  await member.getField('Six-digit code').fill('12345');
  await member.pressButton('Continue');
  await captureScreen(member, 'auth-email-code-error', member.page.getByRole('alert'));
  await enterEmailCode(member, server);
  await member.getField('New password').fill('a new password');
  await captureScreen(member, 'auth-password-reset', member.getButton('Save password'));
  await member.pressButton('Save password');
  await captureScreen(member, 'auth-password-saved', member.getText('Password saved'));
});
