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
