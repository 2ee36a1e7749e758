import { selectIsOnline } from '@data/store/connectionSlice';
import { selectIsSignedIn } from '@data/store/sessionSlice';
import { hasUnsyncedEvents } from '@domain/match/localMatch';
import type { LocalMatch } from '@domain/match/matchState';
import { Badge } from '@ui/shared/components/Badge';
import { useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

export function SyncBadge({ match }: { match: LocalMatch }): ReactNode {
  const { t } = useTranslation();
  const { scheduler, matchUploads } = useRuntime();
  const isFailing = useSyncExternalStore(scheduler.subscribe, () =>
    scheduler.isFailing(matchUploads),
  );
  const canUpload = useAppSelector(state => selectIsOnline(state) && selectIsSignedIn(state));
  if (match.refusalCode !== null) {
    return <Badge tone="danger" icon="lock" label={t('referee.sync.readOnly')} />;
  }
  if (match.events.length === 0) {
    return <Badge tone="positive" icon="check-circle" label={t('referee.sync.readyOffline')} />;
  }
  if (!hasUnsyncedEvents(match)) {
    return <Badge tone="positive" icon="cloud-check-outline" label={t('referee.sync.synced')} />;
  }
  return canUpload && !isFailing ? (
    <Badge tone="neutral" icon="sync" label={t('availability.syncing')} />
  ) : (
    <Badge tone="warning" icon="cloud-off-outline" label={t('referee.sync.savedLocally')} />
  );
}
