import { SECOND_MS } from '@domain/time';
import { Vibration } from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit';

import { Mutex } from '../mutex';
import type { Alarm, AlarmService } from '../services/services';
import { ANDROID_NOTIFICATION_STYLE, escapeText } from './notificationStyle';

/** Alternating off and on durations. A channel accepts only positive values. */
const VIBRATION_PATTERN_MS = [100, 800, 300, 800, 300, 800];

const CHANNEL: AndroidChannel = {
  id: 'match-clock',
  name: 'Match clock',
  description: 'Tells the referee when a half is over.',
  importance: AndroidImportance.HIGH,
  sound: 'default',
  vibration: true,
  vibrationPattern: VIBRATION_PATTERN_MS,
};

export function createAlarmService(): AlarmService {
  // Interleaved replacements would leave an earlier call's alarms scheduled.
  const mutex = new Mutex();
  return {
    replaceAlarms: alarms =>
      mutex.runExclusive(async () => {
        await notifee.cancelTriggerNotifications();
        for (const alarm of alarms) {
          await scheduleAlarm(alarm);
        }
      }),
    vibrate: () => Vibration.vibrate(VIBRATION_PATTERN_MS),
    async canScheduleExactly() {
      const settings = await notifee.getNotificationSettings();
      return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openSettings: () => notifee.openAlarmPermissionSettings(),
  };
}

async function scheduleAlarm({ id, title, body, delayMs }: Alarm): Promise<void> {
  await notifee.createChannel(CHANNEL);
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      android: {
        ...ANDROID_NOTIFICATION_STYLE,
        channelId: CHANNEL.id,
        category: AndroidCategory.ALARM,
        // Android 7 has no channels, and reads these three from the notification.
        importance: AndroidImportance.HIGH,
        sound: 'default',
        vibrationPattern: VIBRATION_PATTERN_MS,
      },
      ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: computeTriggerTimeMs(delayMs),
      // Without the exact alarm permission, the library schedules an inexact alarm instead.
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    },
  );
}

/** The library rejects a time that is not in the future, and truncates it to seconds on iOS. */
function computeTriggerTimeMs(delayMs: number): number {
  const dueTimeMs = Date.now() + Math.max(delayMs, SECOND_MS);
  return Math.ceil(dueTimeMs / SECOND_MS) * SECOND_MS;
}
