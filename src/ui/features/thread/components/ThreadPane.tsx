import type { UserSquad } from '@apiTypes';
import type { CachedThread } from '@data/store/threadsSlice';
import type { FlashListRef } from '@shopify/flash-list';
import { AVATAR_SIZE } from '@ui/shared/components/Avatar';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { repeatElement, Skeleton, SkeletonBlock } from '@ui/shared/components/Skeleton';
import { layoutStyles, Row } from '@ui/shared/components/Stack';
import { useIsVisible } from '@ui/shared/hooks/useIsVisible';
import { useAppSelector, useQueueItems, useRuntime } from '@ui/shared/hooks/useRuntime';
import { RADIUS } from '@ui/shared/theme/tokens';
import { type ReactNode, useEffect, useRef, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ThreadRow } from '../threadRows';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

const EMPTY_THREAD: CachedThread = { messages: [], sequence: 0, readPosition: 0, hasOlder: false };

export function ThreadPane({ userSquad }: { userSquad: UserSquad }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { scheduler, threadSync, queues } = useRuntime();
  const squadId = userSquad.id;
  const hasQueuedPost = useQueueItems(queues.posts).some(post => post.squadId === squadId);
  const thread =
    useAppSelector(state => state.threads.bySquadId[squadId]) ??
    (hasQueuedPost ? EMPTY_THREAD : undefined);
  const isSyncFailing = useSyncExternalStore(scheduler.subscribe, () =>
    scheduler.isFailing(threadSync),
  );
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const isVisible = useIsVisible();

  useEffect(() => {
    if (isVisible) {
      threadSync.requestSync(squadId);
      threadSync.setVisibleSquad(squadId);
      return () => threadSync.setVisibleSquad(undefined);
    }
  }, [isVisible, squadId, threadSync]);

  const fallback = isSyncFailing ? (
    <ScreenPlaceholder
      icon="cloud-off-outline"
      title={t('common.loadFailed')}
      message={t('errors.network_error')}
      action={{ label: t('common.retry'), onPress: () => threadSync.requestSync(squadId) }}
    />
  ) : (
    <ThreadSkeleton />
  );
  return (
    // The keyboard covers the composer's bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      keyboardVerticalOffset={-insets.bottom}
      style={layoutStyles.fill}
    >
      {thread ? <MessageList userSquad={userSquad} thread={thread} listRef={listRef} /> : fallback}
      <Composer
        squadId={squadId}
        onPosted={() => void listRef.current?.scrollToEnd({ animated: false })}
      />
    </KeyboardAvoidingView>
  );
}

function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      {repeatElement(
        4,
        <>
          <Row align="flex-end">
            <SkeletonBlock height={AVATAR_SIZE} width={AVATAR_SIZE} radius={RADIUS.pill} />
            <SkeletonBlock height={88} width="65%" radius={RADIUS.card} />
          </Row>
          <Row justify="flex-end">
            <SkeletonBlock height={60} width="55%" radius={RADIUS.card} />
          </Row>
        </>,
      )}
    </Skeleton>
  );
}
