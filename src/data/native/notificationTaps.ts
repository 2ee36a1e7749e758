import notifee, { type Event, EventType, type Notification } from 'react-native-notify-kit';
import { v4 as createUuid } from 'uuid';

import { runInBackground } from '../backgroundTask';
import type { PushService } from '../services/services';

/** Returns the `data` of a notification whose tap opens `link`. */
export function createTapData(link: string): Notification['data'] {
  // A later notification may reuse a notification ID, so tapId identifies this one.
  return { link, tapId: createUuid() };
}

/**
 * Starts observing taps, and returns the function that subscribes to their links. Call it once,
 * from the entry point: the library keeps one background handler and needs it before React mounts.
 */
export function observeNotificationTaps(): PushService['onOpen'] {
  const listeners = new Set<(link: string) => void>();
  const bufferedLinks: string[] = [];
  // A tap that launches the app can arrive both as an event and as the initial notification.
  const reportedTapIds = new Set<string>();

  function reportTap(notification: Notification | undefined): void {
    const { link, tapId } = notification?.data ?? {};
    if (typeof link !== 'string' || typeof tapId !== 'string' || reportedTapIds.has(tapId)) {
      return;
    }
    reportedTapIds.add(tapId);
    if (listeners.size === 0) {
      bufferedLinks.push(link);
    }
    listeners.forEach(listener => listener(link));
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  notifee.onBackgroundEvent(event => Promise.resolve(handleEvent(event)));
  notifee.onForegroundEvent(handleEvent);
  runInBackground(
    'getInitialNotification',
    notifee.getInitialNotification().then(initial => reportTap(initial?.notification)),
  );

  return listener => {
    listeners.add(listener);
    bufferedLinks.splice(0).forEach(link => listener(link));
    return () => {
      listeners.delete(listener);
    };
  };
}
