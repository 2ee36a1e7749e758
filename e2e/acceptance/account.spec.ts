import { expect } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import {
  createAccount,
  enterEmailCode,
  NEW_EMAIL,
  requestMembership,
} from '../support/accountActions';
import { test } from '../support/fixtures';

async function signInWithCode(device, server) {
  await device.openSignIn();
  await device.getField('Email').fill(NEW_EMAIL);
  await device.pressButton('Email me a code instead');
  await enterEmailCode(device, server);
}

test('Pending member', async ({ launchDevice }) => {
  const member = await launchDevice('pending');

  await member.openTab('Squad');

  await expect(member.getText('Awaiting club approval')).toBeVisible();
  await expect(member.getButton(/^Thread/)).toHaveCount(0);
});

test('a new member signs up, confirms their email, is approved and sees their games', async ({
  launchDevice,
  server,
}) => {
  const member = await launchDevice();
  await createAccount(member);
  await requestMembership(member);
  await member.openTab('Squad');
  await member.pressButton('Confirm email');
  await enterEmailCode(member, server);
  await expect(member.getButton('Browse fixtures')).toBeVisible();

  await server.runAdmin('memberships', 'approve', NEW_EMAIL, '--squad', 'Bayside Strollers');
  await member.openTab('My Games');

  await expect(member.getAnswer('Yes')).toBeEnabled();
});

test('a code sign-in for a new email asks for a name and then a club', async ({
  launchDevice,
  server,
}) => {
  const member = await launchDevice();
  await signInWithCode(member, server);

  await member.getField('Full name').fill('Nora Quinn');
  await member.pressButton('Continue');
  await member.pressButton('Skip for now');

  await expect(member.getText('Nora Quinn')).toBeVisible();
});

test('a code sign-in to an unverified account asks for the password and then the club again', async ({
  launchDevice,
  server,
}) => {
  const firstDevice = await launchDevice();
  await createAccount(firstDevice);
  await requestMembership(firstDevice);
  const secondDevice = await launchDevice();

  await signInWithCode(secondDevice, server);

  await secondDevice.getField('New password').fill('a new password');
  await secondDevice.pressButton('Save password');
  await secondDevice.pressButton('Continue');

  await expect(secondDevice.getButton('Ask to join')).toBeVisible();
});

test('a wrong password shows the reason and keeps the email', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.openSignIn();

  await guest.submitCredentials(accounts.player.email, 'wrong password');

  await expect(guest.getText("That email and password don't match.")).toBeVisible();
  await expect(guest.getField('Email')).toHaveValue(accounts.player.email);
});

test('a password change opens Sign in on another device', async ({ launchDevice }) => {
  const firstDevice = await launchDevice('player');
  const secondDevice = await launchDevice('player');

  await secondDevice.pressButton('Change password');
  await secondDevice.getField('New password').fill('a new password');
  await secondDevice.pressButton('Save password');

  await expect(firstDevice.getText(/^You've been signed out/)).toBeVisible();
});

test('a queued answer is sent after the sign-in that follows a 401', async ({
  launchDevice,
  server,
}) => {
  const player = await launchDevice('player');
  await player.openTab('My Games');
  await expect(player.getAnswer('Yes')).toBeVisible();
  await player.setOnline(false);
  await player.getAnswer('Yes').click();
  await server.runSql('DELETE FROM sessions');

  await player.setOnline(true);
  await player.submitCredentials(accounts.player.email, accounts.player.password);

  await expect.poll(() => server.log).toContain('route=/availability status=200');
});

test('an empty Create account form focuses its first field', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.openSignIn();
  await guest.openTab('Create account');

  await guest.pressButton('Create account');

  await expect(guest.getField('Full name')).toBeFocused();
});

test('a pending member withdraws their request', async ({ launchDevice }) => {
  const member = await launchDevice('pending');

  await member.pressButton('Withdraw request');
  await member.pressSheetButton('Withdraw request');

  await expect(member.getButton('Join a club')).toBeVisible();
});

test('a code is accepted with a space in it', async ({ launchDevice, server }) => {
  const member = await launchDevice();
  await createAccount(member);
  await member.pressButton('Skip for now');
  await member.pressButton(/^Confirm email/);
  const code = await server.readEmailCode(NEW_EMAIL);

  await member.getField('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await member.pressButton('Continue');

  await expect.poll(() => server.log).toContain('route=/auth/code/verify status=200');
});

test('a member who mistyped their email can start again', async ({ launchDevice }) => {
  const member = await launchDevice();
  await createAccount(member);
  await member.pressButton('Skip for now');
  await member.pressButton(/^Confirm email/);

  await member.pressButton('Wrong email? Start again');

  await expect(member.getField('Email')).toBeEmpty();
});

test('Sign in keeps the email of an expired session', async ({ launchDevice, server }) => {
  const player = await launchDevice('player');

  await server.runSql('DELETE FROM sessions');

  await expect(player.getField('Email')).toHaveValue(accounts.player.email);
});
