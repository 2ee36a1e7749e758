import notifee, {
  type AndroidChannel,
  AndroidImportance,
  AndroidStyle,
} from 'react-native-notify-kit';
import { openSettings } from 'react-native-permissions';
import { v4 as createUuid } from 'uuid';

import { Emitter } from '../emitter';
import { Mutex } from '../mutex';
import type { KeyValueStorage, PushNotification, PushService } from '../services/services';
import { getNotificationPermission, requestNotificationPermission } from './notificationPermission';
import { ANDROID_NOTIFICATION_STYLE, escapeText } from './notificationStyle';
import { createTapData, observeNotificationTaps } from './notificationTaps';

const TOKEN_KEY = 'installationPushToken';

const CHANNEL: AndroidChannel = {
  id: 'squad-updates',
  name: 'Messages and game changes',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** Push without a vendor: notifications arrive over the app's socket and are shown locally. */
export function createPushService(storage: KeyValueStorage): PushService {
  const messages = new Emitter<PushNotification>();
  const tokenMutex = new Mutex();
  return {
    register: () => tokenMutex.runExclusive(() => getOrCreateToken(storage)),
    onMessage: messages.subscribe,
    onOpen: observeNotificationTaps(),
    async receiveNotification(notification) {
      messages.emit(notification);
      if ((await getNotificationPermission(storage)) === 'granted') {
        await displayNotification(notification);
      }
    },
    dismissNotifications: () => notifee.cancelDisplayedNotifications(),
    getPermission: () => getNotificationPermission(storage),
    requestPermission: () => requestNotificationPermission(storage),
    openSettings: () => openSettings('notifications'),
  };
}

async function getOrCreateToken(storage: KeyValueStorage): Promise<string> {
  const storedToken = await storage.getItem(TOKEN_KEY);
  if (storedToken !== null) {
    return storedToken;
  }
  const token = createUuid();
  await storage.setItem(TOKEN_KEY, token);
  return token;
}

async function displayNotification({ id, title, body, link }: PushNotification): Promise<void> {
  const text = escapeText(body);
  await notifee.createChannel(CHANNEL);
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    body: text,
    data: createTapData(link),
    android: {
      ...ANDROID_NOTIFICATION_STYLE,
      channelId: CHANNEL.id,
      showTimestamp: true,
      // The library rejects a BIGTEXT style with no text.
      style: text === '' ? undefined : { type: AndroidStyle.BIGTEXT, text },
      // Android 7 has no channels, and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
    ios: { sound: 'default' },
  });
}
