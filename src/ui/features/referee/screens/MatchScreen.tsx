import { downloadMatch } from '@data/matchEventLog/matchDownload';
import { selectIsOnline } from '@data/store/connectionSlice';
import type { ScreenPropsOf } from '@ui/app/navigation/routes';
import { describeRound } from '@ui/features/fixtures/fixtureText';
import { StackScreen } from '@ui/shared/components/Screen';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { ListSkeleton } from '@ui/shared/components/Skeleton';
import { useAction } from '@ui/shared/hooks/useAction';
import { useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ActiveMatch } from '../components/ActiveMatch';
import { ReadOnlyMatch } from '../components/ReadOnlyMatch';
import { SyncBadge } from '../components/SyncBadge';
import { useLocalMatches } from '../hooks/useLocalMatches';

export function MatchScreen({ route }: ScreenPropsOf<'Match'>): ReactNode {
  const { fixtureId } = route.params;
  const match = useLocalMatches().find(({ fixture }) => fixture.id === fixtureId);
  if (!match) {
    return <MatchDownloader fixtureId={fixtureId} />;
  }
  return (
    <StackScreen
      isFullWidth
      title={describeRound(match.fixture)}
      subtitle={match.fixture.gradeName}
      accessory={<SyncBadge match={match} />}
    >
      {match.refusalCode === null ? (
        <ActiveMatch match={match} />
      ) : (
        <ReadOnlyMatch match={match} refusalCode={match.refusalCode} />
      )}
    </StackScreen>
  );
}

function MatchDownloader({ fixtureId }: { fixtureId: string }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const download = useAction(() => downloadMatch(runtime, fixtureId));
  const startDownload = useEffectEvent(download.run);
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => startDownload(), [isOnline]);
  return (
    <StackScreen title={t('referee.match')}>
      {download.errorText ? (
        <ScreenPlaceholder
          icon="cloud-off-outline"
          title={t('referee.notDownloaded')}
          message={download.errorText}
          action={{ label: t('common.retry'), onPress: download.run }}
        />
      ) : (
        <ListSkeleton headerHeight={184} />
      )}
    </StackScreen>
  );
}
