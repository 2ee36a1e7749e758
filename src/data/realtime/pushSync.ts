import { notificationApi } from '../api/notificationApi';
import { sendMutation } from '../api/sendMutation';
import { runInBackground } from '../backgroundTask';
import { combineUnsubscribes } from '../emitter';
import type { Runtime } from '../runtime';
import type { Unsubscribe } from '../services/services';
import { serverDataChanged } from '../store/connectionSlice';
import type { SyncSource } from '../sync/syncScheduler';
import type { QueueDependencies } from '../sync/writeQueue';

/** Registers this installation's push token once for each session. */
export function createPushRegistration({ services, store }: QueueDependencies): SyncSource {
  let registeredSessionToken: string | null = null;
  return {
    async syncNext() {
      const sessionToken = store.getState().session.token;
      if (sessionToken === registeredSessionToken) {
        return false;
      }
      const token = await services.push.register();
      await sendMutation(store, notificationApi.endpoints.registerPushToken, { token });
      registeredSessionToken = sessionToken;
      return true;
    },
  };
}

/** Passes each push frame to the PushService, and refetches what a push can be about. */
export function watchPushes({ services, store, socket, threadSync }: Runtime): Unsubscribe {
  return combineUnsubscribes([
    socket.subscribe(event => {
      if (event.type === 'push' && !threadSync.isLinkVisible(event.payload.link)) {
        runInBackground('show notification', services.push.receiveNotification(event.payload));
      }
    }),
    services.push.onMessage(({ link }) => {
      if (!link.includes('/threads/')) {
        store.dispatch(serverDataChanged());
      }
    }),
  ]);
}
