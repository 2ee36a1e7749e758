import { Platform } from 'react-native';
import {
  checkNotifications,
  type PermissionStatus,
  requestNotifications,
} from 'react-native-permissions';

import type { KeyValueStorage, PushPermission } from '../services/services';

const DECIDED_KEY = 'notificationPermissionDecided';
const FIRST_ANDROID_API_LEVEL_WITH_PROMPT = 33;

/** Returns 'undetermined' only while the system prompt can still be shown. */
export async function getNotificationPermission(storage: KeyValueStorage): Promise<PushPermission> {
  const { status } = await checkNotifications();
  if (isGranted(status)) {
    // A permission that was granted in the system settings counts as a decision too.
    await storage.setItem(DECIDED_KEY, 'true');
    return 'granted';
  }
  return (await canShowPrompt(status, storage)) ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(
  storage: KeyValueStorage,
): Promise<PushPermission> {
  const { status } = await requestNotifications(['alert', 'sound']);
  await storage.setItem(DECIDED_KEY, 'true');
  return isGranted(status) ? 'granted' : 'denied';
}

function isGranted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

async function canShowPrompt(status: PermissionStatus, storage: KeyValueStorage): Promise<boolean> {
  if (Platform.OS !== 'android') {
    // On iOS, status is 'denied' before the prompt and 'blocked' after a refusal.
    return status === 'denied';
  }
  // On Android, status is 'denied' in both cases, so only DECIDED_KEY distinguishes them.
  return (
    Platform.Version >= FIRST_ANDROID_API_LEVEL_WITH_PROMPT &&
    (await storage.getItem(DECIDED_KEY)) === null
  );
}
