import type { NotificationSettings } from '@apiTypes';

import { accountApi } from '../api/accountApi';
import { notificationApi } from '../api/notificationApi';
import { sendMutation } from '../api/sendMutation';
import { serverDataChanged } from '../store/connectionSlice';
import { noticeAdded } from '../store/noticesSlice';
import { type QueueDependencies, WriteQueue } from './writeQueue';

/** Holds at most one item: the latest notification settings. */
export function createSettingsQueue({
  services,
  store,
  scheduler,
}: QueueDependencies): WriteQueue<NotificationSettings> {
  return new WriteQueue<NotificationSettings>(
    {
      storageKey: 'queue:notificationSettings:v1',
      getKey: () => 'settings',
      sendItem: async notificationSettings => {
        await sendMutation(
          store,
          notificationApi.endpoints.setNotificationSettings,
          notificationSettings,
        );
        store.dispatch(
          accountApi.util.updateQueryData('getProfile', undefined, user => ({
            ...user,
            notificationSettings,
          })),
        );
        store.dispatch(serverDataChanged());
      },
      handleRefusal: (_settings, { code }) => {
        store.dispatch(noticeAdded({ kind: 'settings', errorCode: code }));
      },
    },
    services.storage,
    scheduler,
  );
}
