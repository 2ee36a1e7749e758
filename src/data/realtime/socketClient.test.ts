import { createTestServices } from '@dev/testing/testRuntime';

import { SocketClient } from './socketClient';

function connectClient() {
  const services = createTestServices();
  const client = new SocketClient(services);
  client.setToken('token');
  return { client, server: services.socketServer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('keeps a socket that answers heartbeats', async () => {
  const { server } = connectClient();

  await jest.advanceTimersByTimeAsync(300_000);

  expect(server.connectionCount).toBe(1);
});

it('replaces a socket that misses a heartbeat', async () => {
  const { server } = connectClient();
  server.isResponsive = false;

  await jest.advanceTimersByTimeAsync(42_000);

  expect(server.connectionCount).toBe(2);
});

it('does not reconnect after sign-out', async () => {
  const { client, server } = connectClient();

  client.setToken(null);
  await jest.advanceTimersByTimeAsync(300_000);

  expect(server.connectionCount).toBe(1);
});

it('connects over wss when the API uses https', () => {
  const services = { ...createTestServices(), apiUrl: 'https://example.org' };
  const openSocket = jest.spyOn(services, 'openSocket');

  new SocketClient(services).setToken('token');

  expect(openSocket.mock.lastCall[0]).toBe('wss://example.org/ws');
});
