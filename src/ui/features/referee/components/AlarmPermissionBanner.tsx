import { runInBackground } from '@data/backgroundTask';
import { Banner } from '@ui/shared/components/Banner';
import { useDeviceSetting } from '@ui/shared/hooks/useDeviceSetting';
import { usePushPermission } from '@ui/shared/hooks/usePushPermission';
import { useRuntime } from '@ui/shared/hooks/useRuntime';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Asks, before kick-off, for what the end-of-half alarm needs on a locked phone. */
export function AlarmPermissionBanner(): ReactNode {
  const { t } = useTranslation();
  const { alarms } = useRuntime().services;
  const { permission, enableNotifications } = usePushPermission();
  const [isExact] = useDeviceSetting(useCallback(() => alarms.canScheduleExactly(), [alarms]));
  const needsNotifications = permission !== undefined && permission !== 'granted';
  if (!needsNotifications && isExact !== false) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="bell-off-outline"
      message={t(
        needsNotifications ? 'referee.alarm.needsNotifications' : 'referee.alarm.needsExactAlarms',
      )}
      action={{
        label: t('referee.alarm.allow'),
        onPress: needsNotifications
          ? enableNotifications
          : () => runInBackground('open alarm settings', alarms.openSettings()),
      }}
    />
  );
}
