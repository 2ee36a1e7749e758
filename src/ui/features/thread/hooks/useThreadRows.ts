import type { Message } from '@apiTypes';
import { selectSignedInUserId } from '@data/store/sessionSlice';
import { useAppSelector, useQueueItems, useRuntime } from '@ui/shared/hooks/useRuntime';
import { useMemo } from 'react';

import { buildMessageRows, type ThreadRow } from '../threadRows';

/** Returns the messages, then the user's queued posts that are not among them yet. */
export function useThreadRows(squadId: string, messages: Message[]): ThreadRow[] {
  const userId = useAppSelector(selectSignedInUserId);
  const queuedPosts = useQueueItems(useRuntime().queues.posts);
  const messageRows = useMemo(() => buildMessageRows(messages, userId), [messages, userId]);
  const messageKeys = useMemo(() => new Set(messageRows.map(row => row.key)), [messageRows]);

  return messageRows.concat(
    queuedPosts
      .filter(post => post.squadId === squadId && !messageKeys.has(post.clientId))
      .map(post => ({ kind: 'queued', key: post.clientId, post })),
  );
}
