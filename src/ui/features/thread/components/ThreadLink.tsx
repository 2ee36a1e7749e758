import { selectUnreadCount } from '@data/store/selectors';
import { getFirstName } from '@domain/text';
import { useAppNavigation } from '@ui/app/navigation/routes';
import { AppText } from '@ui/shared/components/AppText';
import { Badge } from '@ui/shared/components/Badge';
import { ListGroup } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { useAppSelector } from '@ui/shared/hooks/useRuntime';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** The row that opens a squad's thread, with its latest message and unread count. */
export function ThreadLink({ squadId }: { squadId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useAppSelector(state => selectUnreadCount(state, squadId));
  const latest = useAppSelector(state => state.threads.bySquadId[squadId]?.messages.at(-1));
  const latestText =
    latest &&
    (latest.deleted
      ? t('thread.removed')
      : `${latest.authorUserId ? getFirstName(latest.authorName) : latest.authorName}: ${latest.text}`);
  return (
    <ListGroup>
      <ListRow
        icon="forum"
        title={t('thread.title')}
        accessibilityLabel={
          unreadCount > 0
            ? `${t('thread.title')}, ${t('thread.newMessages', { count: unreadCount })}`
            : t('thread.title')
        }
        subtitle={
          <AppText variant="caption" numberOfLines={1}>
            {latestText ?? t('thread.placeholder')}
          </AppText>
        }
        trailing={
          unreadCount > 0 ? (
            <Badge tone="solid" label={String(unreadCount)} />
          ) : (
            <Icon name="chevron-right" color="textSecondary" />
          )
        }
        onPress={() => navigation.navigate('Thread', { squadId })}
      />
    </ListGroup>
  );
}
