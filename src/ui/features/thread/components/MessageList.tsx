import type { Message, UserSquad } from '@apiTypes';
import { selectUnreadCount } from '@data/store/selectors';
import { selectSignedInUserId } from '@data/store/sessionSlice';
import type { CachedThread } from '@data/store/threadsSlice';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { Button } from '@ui/shared/components/Button';
import { FieldError } from '@ui/shared/components/FieldError';
import { ScreenPlaceholder } from '@ui/shared/components/ScreenPlaceholder';
import { Column } from '@ui/shared/components/Stack';
import { useAction } from '@ui/shared/hooks/useAction';
import { useIsVisible } from '@ui/shared/hooks/useIsVisible';
import { useAppSelector, useRuntime } from '@ui/shared/hooks/useRuntime';
import { RADIUS, SPACING } from '@ui/shared/theme/tokens';
import { type ReactNode, type RefObject, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEndAnchor } from '../hooks/useEndAnchor';
import { useThreadRows } from '../hooks/useThreadRows';
import { getRowKey, isMessage, isSameDay, isSameGroup, type ThreadRow } from '../threadRows';
import { DaySeparator } from './DaySeparator';
import { DeleteMessageSheet } from './DeleteMessageSheet';
import { MessageRow, QueuedPostRow } from './MessageRow';

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  userSquad: UserSquad;
  thread: CachedThread;
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
}

export function MessageList({
  userSquad: { id: squadId, isConvenor },
  thread,
  listRef,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const { threadSync } = useRuntime();
  const userId = useAppSelector(selectSignedInUserId);
  const unreadCount = useAppSelector(state => selectUnreadCount(state, squadId));
  const scrollToEnd = (): void => void listRef.current?.scrollToEnd({ animated: false });
  const { isAtEnd, handleScroll, handleResize } = useEndAnchor(scrollToEnd);
  const [messageToDelete, setMessageToDelete] = useState<Message>();
  const olderPage = useAction(() => threadSync.loadOlderPage(squadId));
  const { messages } = thread;
  const rows = useThreadRows(squadId, messages);

  const lastPosition = messages.at(-1)?.position ?? 0;
  const shouldMarkRead = useIsVisible() && isAtEnd && lastPosition > thread.readPosition;
  useEffect(() => {
    if (shouldMarkRead) {
      threadSync.markRead(squadId, lastPosition);
    }
  }, [lastPosition, shouldMarkRead, squadId, threadSync]);

  const renderRow: ListRenderItem<ThreadRow> = useCallback(
    ({ item: row, index }) => {
      if (!isMessage(row)) {
        return <QueuedPostRow post={row} />;
      }
      const previous = messages[index - 1];
      return (
        <>
          {!(previous && isSameDay(previous, row)) && <DaySeparator timestamp={row.createdAt} />}
          <MessageRow
            message={row}
            isOwn={row.authorUserId === userId}
            startsGroup={!isSameGroup(previous, row)}
            endsGroup={!isSameGroup(row, messages[index + 1])}
            onDelete={isConvenor ? setMessageToDelete : undefined}
          />
        </>
      );
    },
    [isConvenor, messages, userId],
  );

  if (rows.length === 0) {
    return (
      <ScreenPlaceholder
        icon="forum"
        title={t('thread.emptyTitle')}
        message={t('thread.emptyMessage')}
      />
    );
  }
  return (
    <Column fill onLayout={handleResize}>
      <FlashList
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => getRowKey(row, userId)}
        tabIndex={0}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onLoad={handleResize}
        onContentSizeChange={handleResize}
        onScroll={handleScroll}
        onStartReached={thread.hasOlder ? olderPage.run : undefined}
        onStartReachedThreshold={1}
        ListHeaderComponent={
          thread.hasOlder ? (
            <>
              <Button
                label={t('thread.loadOlder')}
                variant="text"
                isBusy={olderPage.isRunning}
                onPress={olderPage.run}
              />
              <FieldError message={olderPage.errorText} />
            </>
          ) : null
        }
      />
      {!isAtEnd && unreadCount > 0 && (
        <Button
          label={t('thread.newMessages', { count: unreadCount })}
          icon="arrow-down"
          isCompact
          onPress={scrollToEnd}
          style={styles.newMessages}
        />
      )}
      {messageToDelete && (
        <DeleteMessageSheet
          message={messageToDelete}
          onClose={() => setMessageToDelete(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  newMessages: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
  },
});
