import { createMemoryStorage } from '@dev/fakes/memoryStorage';
import { Platform } from 'react-native';
import notifee, { EventType, type Notification } from 'react-native-notify-kit';
import {
  checkNotifications,
  type PermissionStatus,
  requestNotifications,
} from 'react-native-permissions';

import type { PushNotification } from '../services/services';
import { createPushService } from './pushService';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const MESSAGE: PushNotification = {
  id: 'notification-1',
  title: 'Ash',
  body: 'Kick-off is at 9',
  link: 'wfsquad://my-games',
};

function setPlatform(os: 'android' | 'ios', version: number): void {
  Object.defineProperties(Platform, { OS: { value: os }, Version: { value: version } });
}

function setPermissionStatus(status: PermissionStatus): void {
  jest.mocked(checkNotifications).mockResolvedValue({ status, settings: {} });
  jest.mocked(requestNotifications).mockResolvedValue({ status, settings: {} });
}

/** Returns the notification that an earlier launch passed to the library. */
async function displayMessage(message = MESSAGE): Promise<Notification> {
  await createPushService(createMemoryStorage()).receiveNotification(message);
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0] ?? {};
}

async function emitEvent(
  handler: 'onForegroundEvent' | 'onBackgroundEvent',
  notification: Notification,
  type = EventType.PRESS,
): Promise<void> {
  await jest.mocked(notifee[handler]).mock.lastCall?.[0]({ type, detail: { notification } });
}

function setInitialNotification(notification: Notification): void {
  const initial = { notification, pressAction: { id: 'default' } };
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(initial);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  setPlatform('ios', 18);
  setPermissionStatus('granted');
});

describe('register', () => {
  it('returns the same token after a restart', async () => {
    const storage = createMemoryStorage();
    const token = await createPushService(storage).register();

    expect(await createPushService(storage).register()).toBe(token);
  });

  it('returns one token to concurrent calls', async () => {
    const push = createPushService(createMemoryStorage());

    const [firstToken, secondToken] = await Promise.all([push.register(), push.register()]);

    expect(secondToken).toBe(firstToken);
  });

  it('returns a different token to another installation', async () => {
    const token = await createPushService(createMemoryStorage()).register();

    expect(await createPushService(createMemoryStorage()).register()).not.toBe(token);
  });
});

describe('receiveNotification', () => {
  it('displays a local notification', async () => {
    const { id, title, body } = MESSAGE;

    expect(await displayMessage()).toMatchObject({ id, title, body });
  });

  it('escapes HTML on Android', async () => {
    setPlatform('android', 36);

    const notification = await displayMessage({ ...MESSAGE, body: 'Tea & <b>cake\nafter' });

    expect(notification.body).toBe('Tea &amp; &lt;b>cake<br>after');
  });

  it('only reports to onMessage when permission is denied', async () => {
    setPermissionStatus('blocked');
    const push = createPushService(createMemoryStorage());
    const listener = jest.fn();
    push.onMessage(listener);

    await push.receiveNotification(MESSAGE);

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});

describe('onOpen', () => {
  const listener = jest.fn();

  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a tap from %s',
    async handler => {
      const notification = await displayMessage();
      createPushService(createMemoryStorage()).onOpen(listener);

      await emitEvent(handler, notification);

      expect(listener.mock.calls).toEqual([[MESSAGE.link]]);
    },
  );

  it('buffers the tap that launched the app until a listener subscribes', async () => {
    setInitialNotification(await displayMessage());
    const push = createPushService(createMemoryStorage());
    await notifee.getInitialNotification();

    push.onOpen(listener);

    expect(listener.mock.calls).toEqual([[MESSAGE.link]]);
  });

  it('reports a tap once when it is both an event and the initial notification', async () => {
    const notification = await displayMessage();
    setInitialNotification(notification);
    createPushService(createMemoryStorage()).onOpen(listener);

    await emitEvent('onBackgroundEvent', notification);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not repeat a buffered tap to a later listener', async () => {
    const notification = await displayMessage();
    const push = createPushService(createMemoryStorage());
    await emitEvent('onBackgroundEvent', notification);
    push.onOpen(jest.fn());

    push.onOpen(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the taps of two notifications that share an ID', async () => {
    const firstNotification = await displayMessage();
    const secondNotification = await displayMessage();
    createPushService(createMemoryStorage()).onOpen(listener);

    await emitEvent('onForegroundEvent', firstNotification);
    await emitEvent('onForegroundEvent', secondNotification);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a dismissal', async () => {
    const notification = await displayMessage();
    createPushService(createMemoryStorage()).onOpen(listener);

    await emitEvent('onForegroundEvent', notification, EventType.DISMISSED);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('getPermission', () => {
  it.each([
    ['ios', 18, 'granted', 'granted'],
    ['ios', 18, 'denied', 'undetermined'],
    ['ios', 18, 'blocked', 'denied'],
    ['android', 32, 'denied', 'denied'],
    ['android', 33, 'denied', 'undetermined'],
  ] as const)('on %s %i maps %s to %s', async (os, version, status, expected) => {
    setPlatform(os, version);
    setPermissionStatus(status);

    expect(await createPushService(createMemoryStorage()).getPermission()).toBe(expected);
  });

  it('returns denied on Android after a refused prompt and a restart', async () => {
    setPlatform('android', 33);
    setPermissionStatus('denied');
    const storage = createMemoryStorage();

    await createPushService(storage).requestPermission();

    expect(await createPushService(storage).getPermission()).toBe('denied');
  });

  it('returns denied on Android after the permission is revoked', async () => {
    setPlatform('android', 33);
    const push = createPushService(createMemoryStorage());
    await push.getPermission();

    setPermissionStatus('denied');

    expect(await push.getPermission()).toBe('denied');
  });
});
