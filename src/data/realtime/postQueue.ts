import type { ErrorBody } from '@apiTypes';

import { NETWORK_ERROR_CODE } from '../api/apiError';
import { REQUEST_TIMEOUT_MS } from '../api/baseQuery';
import { serverDataChanged } from '../store/connectionSlice';
import { postRefused, type QueuedPost } from '../store/threadsSlice';
import { type QueueDependencies, WriteQueue } from '../sync/writeQueue';
import type { SocketClient } from './socketClient';

const NOT_ACKNOWLEDGED: ErrorBody = {
  code: NETWORK_ERROR_CODE,
  message: 'message:send was not acknowledged',
};

/** Resolves to the error of a post, or to null once the server acknowledges it. */
function sendPost(socket: SocketClient, post: QueuedPost): Promise<ErrorBody | null> {
  return new Promise(resolve => {
    const settlePromise = (error: ErrorBody | null): void => {
      clearTimeout(timer);
      unsubscribe();
      resolve(error);
    };
    // Reconnecting emits "close", which settles the promise.
    const timer = setTimeout(() => socket.reconnect(), REQUEST_TIMEOUT_MS);
    const unsubscribe = socket.subscribe(event => {
      if (event.type === 'close') {
        settlePromise(NOT_ACKNOWLEDGED);
      } else if (
        (event.type === 'message:ack' || event.type === 'error') &&
        event.payload.clientId === post.clientId
      ) {
        settlePromise(event.type === 'error' ? event.payload : null);
      }
    });
    if (!socket.sendFrame('message:send', post)) {
      settlePromise(NOT_ACKNOWLEDGED);
    }
  });
}

export function createPostQueue(
  { services, store, persistor, scheduler }: QueueDependencies,
  socket: SocketClient,
): WriteQueue<QueuedPost> {
  return new WriteQueue<QueuedPost>(
    {
      storageKey: 'queue:posts:v1',
      getKey: post => post.clientId,
      sendItem: async post => {
        const error = await sendPost(socket, post);
        if (error) {
          // eslint-disable-next-line @typescript-eslint/only-throw-error -- RTK Query also rejects with a plain ErrorBody.
          throw error;
        }
      },
      handleRefusal: async (post, { code }) => {
        store.dispatch(postRefused({ ...post, errorCode: code }));
        store.dispatch(serverDataChanged());
        await persistor.flush();
      },
    },
    services.storage,
    scheduler,
  );
}
