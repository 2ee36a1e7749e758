import type { Device } from './device';
import type { TestServer } from './testServer';

export const NEW_EMAIL = 'nora@example.org';

export async function createAccount(device: Device) {
  await device.openSignIn();
  await device.openTab('Create account');
  await device.getField('Full name').fill('Nora Quinn');
  await device.getField('Email').fill(NEW_EMAIL);
  await device.getField('Password').fill('a long password');
  await device.pressButton('Create account');
}

export async function requestMembership(device: Device) {
  await device.selectOption('Bayside WFC');
  await device.pressButton('Ask to join');
}

export async function enterEmailCode(device: Device, server: TestServer) {
  await device.getField('Six-digit code').fill(await server.readEmailCode(NEW_EMAIL));
  await device.pressButton('Continue');
}
