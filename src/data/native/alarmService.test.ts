import { Platform } from 'react-native';
import notifee, { AndroidNotificationSetting } from 'react-native-notify-kit';

import type { Alarm } from '../services/services';
import { createAlarmService } from './alarmService';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const NOW_MS = Date.UTC(2027, 3, 3, 9);
const triggerTimesById = new Map<string | undefined, number>();

function buildAlarm(id: string, delayMs = 60_000): Alarm {
  return { id, title: 'Half-time', body: 'Ash v Birch', delayMs };
}

beforeEach(() => {
  triggerTimesById.clear();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  jest.mocked(notifee.cancelTriggerNotifications).mockImplementation(async () => {
    triggerTimesById.clear();
  });
  jest.mocked(notifee.createTriggerNotification).mockImplementation(async ({ id }, trigger) => {
    triggerTimesById.set(id, 'timestamp' in trigger ? trigger.timestamp : NaN);
    return String(id);
  });
});

describe('createAlarmService', () => {
  it.each([
    { delayMs: 60_000, expectedDelayMs: 60_000 },
    { delayMs: 60_001, expectedDelayMs: 61_000 },
    { delayMs: 0, expectedDelayMs: 1000 },
  ])(
    'rounds a delay of $delayMs ms up to a future second',
    async ({ delayMs, expectedDelayMs }) => {
      await createAlarmService().replaceAlarms([buildAlarm('first-half', delayMs)]);

      expect(triggerTimesById.get('first-half')).toBe(NOW_MS + expectedDelayMs);
    },
  );

  it('keeps only the alarms of the last of two concurrent replacements', async () => {
    const alarms = createAlarmService();

    await Promise.all([
      alarms.replaceAlarms([buildAlarm('first-half')]),
      alarms.replaceAlarms([buildAlarm('second-half')]),
    ]);

    expect([...triggerTimesById.keys()]).toEqual(['second-half']);
  });

  it('escapes HTML on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createAlarmService().replaceAlarms([{ ...buildAlarm('card'), body: 'Ash <A> v Birch' }]);

    const notification = jest.mocked(notifee.createTriggerNotification).mock.lastCall?.[0];
    expect(notification?.body).toBe('Ash &lt;A> v Birch');
  });

  it.each([
    ['ENABLED', true],
    ['NOT_SUPPORTED', true],
    ['DISABLED', false],
  ] as const)('maps the exact alarm setting %s to %s', async (setting, expected) => {
    const settings = await notifee.getNotificationSettings();
    jest.mocked(notifee.getNotificationSettings).mockResolvedValueOnce({
      ...settings,
      android: { ...settings.android, alarm: AndroidNotificationSetting[setting] },
    });

    expect(await createAlarmService().canScheduleExactly()).toBe(expected);
  });
});
