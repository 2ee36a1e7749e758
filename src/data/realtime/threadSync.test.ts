import { ASH, buildMessage, buildMessagePage } from '@dev/testing/builders';
import { stubRead, stubRoute } from '@dev/testing/fakeApi';
import { createSignedInRuntime, relaunchRuntime, startRuntime } from '@dev/testing/testRuntime';
import { waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

async function startWithThread(messages, pageOverrides = {}) {
  const runtime = await createSignedInRuntime();
  stubRead('/squads/:id/messages', buildMessagePage(messages, pageOverrides));
  startRuntime(runtime);
  await waitFor(() => expect(getThread(runtime)).toBeDefined());
  return { ...runtime, server: runtime.services.socketServer };
}

function getThread({ store }) {
  return store.getState().threads.bySquadId[ASH.id];
}

function enqueuePost({ queues }, text) {
  return queues.posts.enqueueItem({ squadId: ASH.id, clientId: `client-${text}`, text });
}

it('sends offline posts before one typed as the socket opens', async () => {
  const runtime = await startWithThread([]);
  runtime.server.isReachable = false;
  runtime.socket.reconnect();
  await Promise.all(['1', '2', '3'].map(text => enqueuePost(runtime, text)));

  runtime.server.isReachable = true;
  runtime.services.network.setOnline(true);
  await enqueuePost(runtime, '4');

  await waitFor(() =>
    expect(getThread(runtime).messages.map(({ text }) => text)).toEqual(['1', '2', '3', '4']),
  );
});

it('resends a post with the same clientId after a lost ack', async () => {
  const runtime = await startWithThread([]);
  runtime.server.isResponsive = false;
  await enqueuePost(runtime, '1');
  await waitFor(() => expect(runtime.server.receivedPosts).toHaveLength(1));

  runtime.server.isResponsive = true;
  runtime.services.network.setOnline(true);

  await waitFor(() =>
    expect(runtime.server.receivedPosts.map(({ clientId }) => clientId)).toEqual([
      'client-1',
      'client-1',
    ]),
  );
});

it('fetches a removal on reconnect', async () => {
  const runtime = await startWithThread([buildMessage(1), buildMessage(2)]);
  stubRead(
    '/squads/:id/message-changes',
    buildMessagePage([buildMessage(1, { sequence: 3, deleted: true })]),
  );

  runtime.services.network.setOnline(true);

  await waitFor(() =>
    expect(getThread(runtime).messages.map(({ deleted }) => deleted)).toEqual([true, false]),
  );
});

it('fetches the missing changes after a sequence gap', async () => {
  const runtime = await startWithThread([buildMessage(1)]);
  stubRoute('get', '/squads/:id/message-changes', (_body, url) =>
    HttpResponse.json(
      buildMessagePage(
        [2, 3]
          .filter(position => position > url.searchParams.get('after'))
          .map(position => buildMessage(position)),
        { sequence: 3 },
      ),
    ),
  );

  runtime.server.sendFrame({ type: 'message:new', payload: buildMessage(3) });

  await waitFor(() => expect(getThread(runtime).messages).toHaveLength(3));
});

it('ignores the removal of a message that is not loaded', async () => {
  const runtime = await startWithThread([buildMessage(60)], { hasMore: true });

  runtime.server.sendFrame({
    type: 'message:deleted',
    payload: buildMessage(1, { sequence: 61, deleted: true }),
  });

  await waitFor(() =>
    expect(getThread(runtime)).toMatchObject({ sequence: 61, messages: [{ position: 60 }] }),
  );
});

it('persists only the latest 100 of 5,000 messages', async () => {
  const runtime = await startWithThread(
    Array.from({ length: 5000 }, (_value, index) => buildMessage(index + 1)),
  );

  const { messages, hasOlder } = getThread(await relaunchRuntime(runtime));

  expect([messages.length, messages[0].position, hasOlder]).toEqual([100, 4901, true]);
});
