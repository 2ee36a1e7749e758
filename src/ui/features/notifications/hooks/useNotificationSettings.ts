import type { NotificationSettings } from '@apiTypes';
import { noticeAdded } from '@data/store/noticesSlice';
import { toggleItem } from '@domain/collections';
import { useUser } from '@ui/shared/hooks/useProfile';
import { useQueueItems, useRuntime } from '@ui/shared/hooks/useRuntime';

interface NotificationSettingsState {
  /** Absent for a guest. */
  settings?: NotificationSettings;
  updateSettings: (change: Partial<NotificationSettings>) => void;
  toggleMute: (squadId: string) => void;
}

export function useNotificationSettings(): NotificationSettingsState {
  const { queues, store } = useRuntime();
  const user = useUser();
  const [queued] = useQueueItems(queues.settings);
  const settings = user && (queued ?? user.notificationSettings);
  const updateSettings = (change: Partial<NotificationSettings>): void => {
    if (settings) {
      queues.settings
        .enqueueItem({ ...settings, ...change })
        .catch(() =>
          store.dispatch(noticeAdded({ kind: 'settings', errorCode: 'storage_failed' })),
        );
    }
  };
  return {
    settings,
    updateSettings,
    toggleMute: squadId =>
      updateSettings({ mutedSquadIds: toggleItem(settings?.mutedSquadIds ?? [], squadId) }),
  };
}
