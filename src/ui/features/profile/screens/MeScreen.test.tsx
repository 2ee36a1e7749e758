import { ASH } from '@dev/testing/builders';
import { pressButton, renderApp } from '@dev/testing/renderApp';
import { createSignedInRuntime } from '@dev/testing/testRuntime';
import { screen } from '@testing-library/react-native';

it('warns at sign-out that an unsent post will be lost', async () => {
  const { services, queues } = await createSignedInRuntime();
  services.socketServer.isReachable = false;
  await queues.posts.enqueueItem({ squadId: ASH.id, clientId: 'c1', text: 'Hello' });
  await renderApp(services, 'Me');

  await pressButton('Sign out');

  expect(await screen.findByText("1 change hasn't been sent yet, and will be lost.")).toBeVisible();
});
