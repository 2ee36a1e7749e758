import { expect } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { test } from '../support/fixtures';

const NEW_EMAIL = 'nora@example.org';

async function createAccount(device) {
  await device.openSignIn();
  await device.openTab('Create account');
  await device.getField('Full name').fill('Nora Quinn');
  await device.getField('Email').fill(NEW_EMAIL);
  await device.getField('Password').fill('a long password');
  await device.pressButton('Create account');
  await device.selectOption('Bayside WFC');
  await device.pressButton('Ask to join');
}

async function enterEmailCode(device, server) {
  await device.getField('Six-digit code').fill(await server.readEmailCode(NEW_EMAIL));
  await device.pressButton('Continue');
}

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

test('a code sign-in to an unverified account asks for the password again', async ({
  launchDevice,
  server,
}) => {
  await createAccount(await launchDevice());
  const secondDevice = await launchDevice();

  await signInWithCode(secondDevice, server);

  await expect(secondDevice.getField('New password')).toBeVisible();
});

test('a wrong password shows the reason and keeps the email', async ({ launchDevice }) => {
  const guest = await launchDevice();
  await guest.openSignIn();

  await guest.submitCredentials(accounts.player.email, 'wrong password');

  await expect(guest.getText("That email and password don't match.")).toBeVisible();
  await expect(guest.getField('Email')).toHaveValue(accounts.player.email);
});

test('a 401 opens Sign in, and the queued answer is sent afterwards', async ({
  launchDevice,
  server,
}) => {
  const player = await launchDevice('player');
  await player.openTab('My Games');
  await expect(player.getAnswer('Yes')).toBeVisible();
  await player.setOnline(false);
  await player.getAnswer('Yes').click();
  const secondDevice = await launchDevice('player');
  await secondDevice.pressButton('Change password');
  await secondDevice.getField('New password').fill('a new password');
  await secondDevice.pressButton('Save password');
  await expect(secondDevice.getText('Password saved')).toBeVisible();

  await player.setOnline(true);
  await player.submitCredentials(accounts.player.email, 'a new password');

  await expect.poll(() => server.log).toContain('route=/availability status=200');
});

test('a pending member withdraws their request', async ({ launchDevice }) => {
  const member = await launchDevice('pending');

  await member.pressButton('Withdraw request');
  await member.pressSheetButton('Withdraw request');

  await expect(member.getButton('Join a club')).toBeVisible();
});
