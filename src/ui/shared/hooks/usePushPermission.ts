import { runInBackground } from '@data/backgroundTask';
import type { PushPermission } from '@data/services/services';
import { useCallback } from 'react';

import { useDeviceSetting } from './useDeviceSetting';
import { useRuntime } from './useRuntime';

interface PushPermissionState {
  permission?: PushPermission;
  /** Shows the system prompt, or opens settings when the prompt can no longer show. */
  enableNotifications: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useRuntime().services;
  const [permission, setPermission] = useDeviceSetting(
    useCallback(() => push.getPermission(), [push]),
  );
  const enableNotifications = (): void =>
    runInBackground(
      'enable notifications',
      permission === 'denied' ? push.openSettings() : push.requestPermission().then(setPermission),
    );
  return { permission, enableNotifications };
}
