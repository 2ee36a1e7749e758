import { ListGroup } from '@ui/shared/components/Card';
import { ActionRow } from '@ui/shared/components/ListRow';
import { usePushPermission } from '@ui/shared/hooks/usePushPermission';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** Offers the system prompt, or a link to settings, until notifications are allowed. */
export function PermissionRow(): ReactNode {
  const { t } = useTranslation();
  const { permission, enableNotifications } = usePushPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <ListGroup>
      {permission === 'denied' ? (
        <ActionRow
          icon="bell-off-outline"
          title={t('notifications.off')}
          subtitle={t('notifications.offHint')}
          actionLabel={t('notifications.openSettings')}
          onPress={enableNotifications}
        />
      ) : (
        <ActionRow
          icon="bell-ring-outline"
          title={t('notifications.prompt')}
          subtitle={t('notifications.promptHint')}
          actionLabel={t('notifications.turnOn')}
          onPress={enableNotifications}
        />
      )}
    </ListGroup>
  );
}
