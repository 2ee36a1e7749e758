import type { NotificationSettings, PushRegistration } from '@apiTypes';

import { privateApi } from './privateApi';

export const notificationApi = privateApi.injectEndpoints({
  endpoints: build => ({
    registerPushToken: build.mutation<void, PushRegistration>({
      query: body => ({ url: '/me/push-token', method: 'PUT', body }),
    }),
    setNotificationSettings: build.mutation<void, NotificationSettings>({
      query: body => ({ url: '/me/notification-settings', method: 'PUT', body }),
    }),
  }),
});
